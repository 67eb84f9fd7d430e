export function FastProgressCard(): null {
  return null;
}
