// The export is crowdsourced and a field's type varies between records. These readers return
// undefined or an empty value for a malformed field, so that the rest of the record stays usable.

const MAX_SHORT_TEXT_LENGTH = 120;
const MAX_TAG_COUNT = 300;
const NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;

const CHARACTERS_BY_ENTITY = new Map([
  ['&amp;', '&'],
  ['&quot;', '"'],
  ['&apos;', "'"],
  ['&#39;', "'"],
  ['&lt;', '<'],
  ['&gt;', '>'],
  ['&nbsp;', ' '],
]);

export type SourceObject = Readonly<Record<string, unknown>>;

export function isSourceObject(value: unknown): value is SourceObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readObject(value: unknown): SourceObject {
  return isSourceObject(value) ? value : {};
}

/** Returns one line of text without HTML or the underscores that mark allergens. */
export function readText(value: unknown, maxLength = MAX_SHORT_TEXT_LENGTH): string | undefined {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return undefined;
  }
  const text = String(value)
    .normalize('NFC')
    .replace(/<(?:br|\/?p) ?\/?>/gi, ' ')
    .replace(/<\/?(?:b|i|u|em|strong|span)\b[^<>]*>/gi, '')
    .replace(/&#?\w{2,4};/g, entity => CHARACTERS_BY_ENTITY.get(entity) ?? entity)
    .replace(/[_\u200b\ufeff]/g, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
  return text.slice(0, maxLength) || undefined;
}

/** Returns a finite, non-negative number from a number or a numeric string. */
export function readNumber(value: unknown): number | undefined {
  if (typeof value === 'string') {
    const text = readText(value) ?? '';
    return NUMBER_PATTERN.test(text) ? readNumber(Number(text.replace(',', '.'))) : undefined;
  }
  return typeof value === 'number' && Number.isFinite(value) && value >= 0 ? value : undefined;
}

/** Returns lower-case tags such as "en:milk" from an array or a comma-separated string. */
export function readTags(value: unknown): string[] {
  const values: unknown = typeof value === 'string' ? value.split(',') : value;
  if (!Array.isArray(values)) {
    return [];
  }
  return values
    .slice(0, MAX_TAG_COUNT)
    .filter(tag => typeof tag === 'string')
    .map(tag => tag.trim().toLowerCase());
}

/** Returns the English text of `fieldName`, else that in the main language, else any translation. */
export function readTranslatedText(
  record: SourceObject,
  fieldName: string,
  maxLength?: number,
): string | undefined {
  const readField = (key: string): string | undefined => readText(record[key], maxLength);
  return (
    readField(`${fieldName}_en`) ??
    readField(fieldName) ??
    Object.keys(record)
      .filter(key => key.replace(/_[a-z]{2}$/, '') === fieldName && !key.endsWith('_lc'))
      .map(readField)
      .find(Boolean)
  );
}
