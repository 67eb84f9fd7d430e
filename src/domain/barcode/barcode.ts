import { z } from 'zod';

import { sumBy } from '../common/math';

/** EAN-8 or UPC-E, UPC-A, EAN-13, and the GTIN-14 of a case. */
const VALID_DIGIT_COUNTS = [8, 12, 13, 14];
const KEY_DIGIT_COUNT = 13;
const UPC_E_PATTERN = /^0\d{7}$/;
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}]/gu;

/** The form in which every barcode is stored and compared: 13 digits, or 14 without a leading 0. */
export const barcodeKeySchema = z.string().regex(/^[1-9]?\d{13}$/);

type BarcodeError = 'empty' | 'characters' | 'length' | 'checkDigit';

/** `digits` is the input without its separators. */
type BarcodeResult = { digits: string } & (
  { isValid: true; key: string } | { isValid: false; error: BarcodeError }
);

export type ValidBarcode = Extract<BarcodeResult, { isValid: true }>;

/** The GS1 modulo 10 check digit: the weights 3 and 1 alternate from the right of `payload`. */
export function calculateCheckDigit(payload: string): number {
  const weightedSum = sumBy(
    [...[...payload].reverse().entries()],
    ([index, digit]) => Number(digit) * (index % 2 === 0 ? 3 : 1),
  );
  return (10 - (weightedSum % 10)) % 10;
}

function hasValidCheckDigit(digits: string): boolean {
  return calculateCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Returns the UPC-A form. The seventh digit states where the zeros were removed. */
function expandUpcE(digits: string): string {
  const mode = digits.charAt(6);
  const checkDigit = digits.charAt(7);
  switch (mode) {
    case '0':
    case '1':
    case '2':
      return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
    case '3':
      return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
    case '4':
      return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
    default:
      return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
  }
}

/**
 * Validates a scanned, typed or pasted code. Eight digits that are valid as both UPC-E and EAN-8
 * count as UPC-E. The key depends on the digits alone, so the camera, the keyboard and the catalog agree.
 */
export function parseBarcode(text: string): BarcodeResult {
  const digits = text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
  if (digits === '') {
    return { digits, isValid: false, error: 'empty' };
  }
  if (/\D/.test(digits)) {
    return { digits, isValid: false, error: 'characters' };
  }
  if (!VALID_DIGIT_COUNTS.includes(digits.length)) {
    return { digits, isValid: false, error: 'length' };
  }
  const candidates = UPC_E_PATTERN.test(digits) ? [expandUpcE(digits), digits] : [digits];
  const code = candidates.find(hasValidCheckDigit);
  return code === undefined
    ? { digits, isValid: false, error: 'checkDigit' }
    : { digits, isValid: true, key: code.replace(/^0+/, '').padStart(KEY_DIGIT_COUNT, '0') };
}

/** Returns the key of `text`, or undefined when `text` is not a valid barcode. */
export function getBarcodeKey(text: string): string | undefined {
  const result = parseBarcode(text);
  return result.isValid ? result.key : undefined;
}
