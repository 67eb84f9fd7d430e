/** Maps `progress` in [start, end] to [0, 1] with a cubic ease-out, and clamps outside it. */
export function easeInterval(progress: number, start: number, end: number): number {
  'worklet';
  const ratio = Math.min(Math.max((progress - start) / (end - start), 0), 1);
  return 1 - (1 - ratio) ** 3;
}
