import { groupBy, removeDuplicates } from '../common/arrays';
import type { FoodItem } from '../food/foodItem';
import { getItemText } from '../terms/itemText';
import { getHighestLevel } from '../terms/termMatcher';

import { isAllergenId, type AllergenLevel, type AllergenTag } from './allergen';
import { detectItemAllergens } from './detectAllergens';
import { detectFreeTextAllergy } from './freeTextAllergy';
import { normalizeAllergy } from './normalizeAllergy';

export interface AllergyProfile {
  /** The name of a household member; absent for the user. */
  name?: string;
  allergies: readonly string[];
}

export interface AllergenWarning {
  /** An AllergenId or a free-text allergy. */
  allergy: string;
  level: AllergenLevel;
  /** The items in which the allergen was detected, at either level. */
  itemNames: string[];
  affectsUser: boolean;
  memberNames: string[];
}

function detectAllergy(
  allergy: string,
  item: FoodItem,
  tags: readonly AllergenTag[],
): AllergenLevel | undefined {
  return isAllergenId(allergy)
    ? tags.find(tag => tag.id === allergy)?.level
    : detectFreeTextAllergy(allergy, getItemText(item), tags);
}

/** Returns one warning for each allergy of `people` that `items` trigger, level `contains` first. */
export function findAllergenWarnings(
  items: readonly FoodItem[],
  people: readonly AllergyProfile[],
): AllergenWarning[] {
  const personAllergies = people.flatMap(({ name, allergies }) =>
    allergies.flatMap(normalizeAllergy).map(allergy => ({ name, allergy })),
  );
  if (personAllergies.length === 0) {
    return [];
  }
  const taggedItems = items.map(item => ({ item, tags: detectItemAllergens([item]) }));
  const warnings: AllergenWarning[] = [];
  for (const [allergy, affectedPeople] of groupBy(personAllergies, entry => entry.allergy)) {
    const itemLevels = taggedItems.map(({ item, tags }) => detectAllergy(allergy, item, tags));
    const level = getHighestLevel(itemLevels);
    if (level) {
      const matchedItems = items.filter((_, index) => itemLevels[index]);
      warnings.push({
        allergy,
        level,
        itemNames: removeDuplicates(matchedItems.map(item => item.name)),
        affectsUser: affectedPeople.some(person => person.name === undefined),
        memberNames: removeDuplicates(affectedPeople.flatMap(person => person.name ?? [])),
      });
    }
  }
  return [
    ...warnings.filter(warning => warning.level === 'contains'),
    ...warnings.filter(warning => warning.level === 'may_contain'),
  ];
}

/** Returns whether a shown warning stated this allergy, at this level or higher, for these people. */
export function isWarningAcknowledged(
  warning: AllergenWarning,
  shownWarnings: readonly AllergenWarning[],
): boolean {
  return shownWarnings.some(
    shown =>
      shown.allergy === warning.allergy &&
      (shown.level === 'contains' || warning.level === 'may_contain') &&
      (shown.affectsUser || !warning.affectsUser) &&
      warning.memberNames.every(name => shown.memberNames.includes(name)),
  );
}
