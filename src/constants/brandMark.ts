/** The mark's geometry on a 100 × 100 grid, shared by the app and the icon generator. */
export const BRAND_MARK = {
  cornerRadius: 26,
  bowlPath: 'M19 56H81A31 27 0 0 1 19 56Z',
  sproutPath:
    'M48 27H52V52A2 2 0 0 1 48 52Z' +
    'M50 10C58 17 58 25 50 30C42 25 42 17 50 10Z' +
    'M50 36C42 41 33 40 27 32C35 27 44 28 50 36Z' +
    'M50 36C56 28 65 27 73 32C67 40 58 41 50 36Z',
};
