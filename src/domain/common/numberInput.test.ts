import fc from 'fast-check';

import { parseNumberInput } from './numberInput';

test.each([
  ['1,51', 'en-US', 1.51],
  ['1.51', 'de-DE', 1.51],
  ['2,000', 'en-US', 2000],
  ['2.000', 'de-DE', 2000],
  ['2\u202f000', 'fr-FR', 2000],
  ['1,234.5', 'de-DE', 1234.5],
  ['1.234,5', 'en-US', 1234.5],
  ['0,125', 'en-US', 0.125],
  [' 70\u200b ', 'en-US', 70],
  ['70.', 'en-US', 70],
  ['.5', 'en-US', 0.5],
  ['１２０', 'en-US', 120],
  ['1 1/2', 'en-US', 1.5],
  ['1½', 'en-US', 1.5],
  ['-5', 'en-US', -5],
])('parses "%s" in %s as %d', (text, locale, value) => {
  expect(parseNumberInput(text, locale)).toEqual({ isValid: true, value });
});

test.each([
  ['  ', 'empty'],
  ['abc', 'invalid'],
  ['1e3', 'invalid'],
  ['1/0', 'invalid'],
  ['1.2.3', 'invalid'],
  ['12 5', 'invalid'],
  ['2.000', 'ambiguous'],
])('reports "%s" in en-US as %s', (text, error) => {
  expect(parseNumberInput(text, 'en-US')).toEqual({ isValid: false, error });
});

test('returns an error or a finite number for arbitrary text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), numericText), text => {
      const result = parseNumberInput(text, 'en-US');

      expect(!result.isValid || Number.isFinite(result.value)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
