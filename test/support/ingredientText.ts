import fc from 'fast-check';

const TOKENS =
  '1|0|2|99999999|1e99|1/2|1/0|½|,5|.|-|x|(|)|,|;|:|/|%|\n|\t| | | |g|kg|cup|can|oz|lb|of|or|and|with|plus|a|large|eggs|milk|garlic|cloves|constructor|__proto__|Serves|Method';

/** Arbitrary Unicode, or a shuffle of the tokens that ingredient lines consist of. */
export const ingredientTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc
    .array(fc.constantFrom(...TOKENS.split('|')), { maxLength: 30, size: 'max' })
    .chain(tokens => fc.constantFrom(tokens.join(''), tokens.join(' '))),
);
