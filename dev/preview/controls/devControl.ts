/** One row of the dev panel: a button for each key of `options`. */
export interface DevControl {
  label: string;
  options: Record<string, () => unknown>;
}
