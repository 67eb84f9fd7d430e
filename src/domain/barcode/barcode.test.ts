import fc from 'fast-check';

import { barcodeKeySchema, calculateCheckDigit, getBarcodeKey, parseBarcode } from './barcode';

const validCodes = fc
  .stringMatching(/^(\d{7}|\d{11,13})$/)
  .map(payload => payload + calculateCheckDigit(payload));

test.each([
  ['UPC-A', '036000291452', '0036000291452'],
  ['EAN-13', '0036000291452', '0036000291452'],
  ['GTIN-14 of a single item', '00036000291452', '0036000291452'],
  ['GTIN-14 of a case', '10036000291459', '10036000291459'],
  ['EAN-8', '96385074', '0000096385074'],
  ['EAN-8 with a leading 0 that is not valid as UPC-E', '04252610', '0000004252610'],
])('returns the key of a %s', (_, code, expectedKey) => {
  expect(getBarcodeKey(code)).toBe(expectedKey);
});

test.each([
  ['04252614', '042100005264'],
  ['01234505', '012000003455'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('expands UPC-E %s to UPC-A %s', (upcE, upcA) => {
  expect(getBarcodeKey(upcE)).toBe(`0${upcA}`);
});

test.each([
  ['spaces', ' 0 36000 29145 2\n'],
  ['hyphens and dashes', '0-36000–29145‑2'],
  ['invisible characters', '\u200e036000\u00a0291452\u200b'],
  ['full-width digits', '０３６０００２９１４５２'],
])('accepts a code with %s', (_, text) => {
  expect(parseBarcode(text)).toEqual({
    isValid: true,
    digits: '036000291452',
    key: '0036000291452',
  });
});

test.each([
  [' - ', 'empty'],
  ['O36000291452', 'characters'],
  ['3.6E+10', 'characters'],
  ['3600029145', 'length'],
  ['036000291453', 'checkDigit'],
])('rejects "%s" with error %s', (text, error) => {
  expect(parseBarcode(text)).toMatchObject({ isValid: false, error });
});

test('returns a key that is its own key for any valid code', () => {
  fc.assert(
    fc.property(validCodes, code => {
      const key = barcodeKeySchema.parse(getBarcodeKey(code));

      expect(getBarcodeKey(key)).toBe(key);
    }),
    { seed: 1 },
  );
});

test('rejects an EAN-13 in which any one digit is changed', () => {
  const code = '4006381333931';
  fc.assert(
    fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (index, offset) => {
      const digit = (Number(code[index]) + offset) % 10;

      expect(getBarcodeKey(code.slice(0, index) + digit + code.slice(index + 1))).toBeUndefined();
    }),
    { seed: 2 },
  );
});

test('returns a key or an error for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const { key, error } = parseBarcode(text);

      expect(key ?? error).toMatch(/^(\d{13,14}|empty|characters|length|checkDigit)$/);
    }),
    { seed: 3 },
  );
});
