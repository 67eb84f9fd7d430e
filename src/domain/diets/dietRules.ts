import { removeDuplicates } from '../common/arrays';
import type { FoodCategory } from '../food/foodCategory';
import type { DietPreference } from '../profile/profile';

const DIET_EXCLUSIONS: Record<DietPreference, readonly FoodCategory[]> = {
  vegetarian: ['meat', 'fish', 'shellfish'],
  vegan: ['meat', 'fish', 'shellfish', 'dairy', 'egg', 'honey'],
  pescatarian: ['meat'],
  no_pork: ['pork'],
  high_protein: [],
};

export function getDietExclusions(preferences: readonly DietPreference[]): FoodCategory[] {
  return removeDuplicates(preferences.flatMap(preference => DIET_EXCLUSIONS[preference]));
}
