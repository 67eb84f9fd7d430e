import { isAllergenId, type AllergenLevel } from '../allergens/allergen';
import { detectItemAllergens } from '../allergens/detectAllergens';

import type { Product } from './product';
import { buildProductItem } from './productItem';

/** Lists the declared allergens together with those that the name or the ingredients reveal. */
export function listProductAllergens(product: Product): Record<AllergenLevel, string[]> {
  const tags = detectItemAllergens([buildProductItem(product)]);

  function listLevel(level: AllergenLevel, declaredNames: readonly string[]): string[] {
    return [
      ...tags.filter(tag => tag.level === level).map(tag => tag.id),
      ...declaredNames.filter(name => !isAllergenId(name)),
    ];
  }

  return {
    contains: listLevel('contains', product.allergens),
    may_contain: listLevel('may_contain', product.traces),
  };
}
