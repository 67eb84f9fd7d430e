import { readTags, type SourceObject } from '../../src/domain/products/openFoodFacts/fields';

/** Converts "US", "United States" or "en:united-states" to the last form. */
function convertToTag(country: string): string {
  const name = /^[a-z]{2}$/i.test(country)
    ? new Intl.DisplayNames('en', { type: 'region' }).of(country.toUpperCase())
    : country.replace(/^en:/i, '');
  const slug = (name ?? country)
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z]+/g, '-');
  return `en:${slug}`;
}

/** Accepts the records that are sold in any of `countries`, or all records when it is empty. */
export class CountryFilter {
  private readonly tags: string[];
  private readonly unmatchedTags: Set<string>;

  constructor(countries: readonly string[]) {
    this.tags = readTags(countries.join()).filter(Boolean).map(convertToTag);
    this.unmatchedTags = new Set(this.tags);
  }

  acceptsRecord(record: SourceObject): boolean {
    if (this.tags.length === 0) {
      return true;
    }
    const matchedTags = readTags(record.countries_tags).filter(tag => this.tags.includes(tag));
    matchedTags.forEach(tag => this.unmatchedTags.delete(tag));
    return matchedTags.length > 0;
  }

  /** Lists the countries that no record has matched, which suggests a misspelling. */
  listUnmatchedTags(): string[] {
    return [...this.unmatchedTags];
  }
}
