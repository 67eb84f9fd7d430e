/** Returns a number in [0, 1). */
export type RandomGenerator = () => number;

const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The MurmurHash3 32-bit finaliser: each input bit affects every output bit. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Returns a deterministic, non-cryptographic generator for the integer `seed`. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = mixBits(seed);
  return () => {
    state = (state + GOLDEN_RATIO_INCREMENT) >>> 0;
    return mixBits(state) / UINT32_RANGE;
  };
}
