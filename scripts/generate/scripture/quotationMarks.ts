/** A right single quotation mark that follows a letter is an apostrophe, and does not match. */
const QUOTATION_MARK_PATTERN = /[“”‘]|(?<!\p{L})’/gu;

/**
 * Adds the missing partner of each quotation mark at the start or end of `text`. A speech often
 * begins before an excerpt or ends after it. No character of `text` is changed or removed.
 */
export function balanceQuotationMarks(text: string): string {
  let prefix = '';
  let suffix = '';
  for (const [mark] of text.matchAll(QUOTATION_MARK_PATTERN)) {
    const [openingMark, closingMark] = '“”'.includes(mark) ? ['“', '”'] : ['‘', '’'];
    const isOpen = suffix.startsWith(closingMark);
    if (mark === openingMark) {
      // A speech repeats its opening mark at each new paragraph.
      suffix = isOpen ? suffix : closingMark + suffix;
    } else if (isOpen) {
      suffix = suffix.slice(1);
    } else {
      prefix = openingMark + prefix;
    }
  }
  return prefix + text + suffix;
}
