import { FOREIGN_TERMS } from '../../data/allergens/foreignTerms';
import { GLUTEN_TERMS } from '../../data/allergens/grainTerms';
import { EGG_TERMS, MILK_TERMS } from '../../data/allergens/milkAndEggTerms';
import {
  PEANUT_TERMS,
  SESAME_TERMS,
  SOY_TERMS,
  TREE_NUT_TERMS,
} from '../../data/allergens/nutAndSeedTerms';
import { FISH_TERMS, SHELLFISH_TERMS } from '../../data/allergens/seafoodTerms';
import type { FoodItem } from '../food/foodItem';
import { getItemText } from '../terms/itemText';
import { createTermMatcher } from '../terms/termMatcher';

import type { AllergenId, AllergenTag } from './allergen';

const matchAllergenTerms = createTermMatcher<AllergenId>(
  {
    milk: MILK_TERMS,
    peanut: PEANUT_TERMS,
    tree_nuts: TREE_NUT_TERMS,
    gluten: GLUTEN_TERMS,
    soy: SOY_TERMS,
    egg: EGG_TERMS,
    fish: FISH_TERMS,
    shellfish: SHELLFISH_TERMS,
    sesame: SESAME_TERMS,
  },
  FOREIGN_TERMS,
);

/** Returns the allergens that a food name or an ingredient list indicates, one tag for each. */
export function detectAllergens(text: string): AllergenTag[] {
  return matchAllergenTerms(text);
}

/** Returns the declared and the detected allergens of `items`, each at its highest level. */
export function detectItemAllergens(items: readonly FoodItem[]): AllergenTag[] {
  const tagsById = new Map<AllergenId, AllergenTag>();
  for (const item of items) {
    for (const tag of [...(item.allergens ?? []), ...detectAllergens(getItemText(item))]) {
      if (tagsById.get(tag.id)?.level !== 'contains') {
        tagsById.set(tag.id, tag);
      }
    }
  }
  return [...tagsById.values()];
}
