export type NumberInputError = 'empty' | 'invalid' | 'ambiguous';
export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; error: NumberInputError };

const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator, and the digits after a different separator. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
/** One separator before three digits: a group separator or a decimal separator, by locale. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function usesGroupSeparator(locale: string, separator: string): boolean {
  return new Intl.NumberFormat(locale).format(1_000_000).includes(separator);
}

function parseUnsignedNumber(text: string, locale: string): NumberInputResult {
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    return { isValid: true, value: Number(whole) + Number(numerator) / Number(denominator) };
  }
  const singleSeparator = SINGLE_GROUP_PATTERN.exec(text)?.[1];
  if (singleSeparator && !usesGroupSeparator(locale, singleSeparator)) {
    return { isValid: false, error: 'ambiguous' };
  }
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    const [, integerPart = '', , decimalPart = '0'] = grouped;
    return { isValid: true, value: Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`) };
  }
  return DECIMAL_PATTERN.test(text)
    ? { isValid: true, value: Number(text.replace(',', '.')) }
    : { isValid: false, error: 'invalid' };
}

/**
 * Parses a typed or pasted number: either decimal separator, digit groups, fractions and full-width
 * digits. `1,500` is 1500 where `locale` groups digits with a comma, and ambiguous elsewhere.
 */
export function parseNumberInput(input: string, locale: string): NumberInputResult {
  const text = input
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') {
    return { isValid: false, error: 'empty' };
  }
  const result = parseUnsignedNumber(text.replace(/^[-−+]/, ''), locale);
  const isNegative = /^[-−]/.test(text);
  return result.isValid && isNegative ? { isValid: true, value: -result.value } : result;
}
