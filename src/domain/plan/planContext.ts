import type { LocalDate } from '../common/dates';
import type { FoodCategory } from '../food/foodCategory';
import type { DietPreference } from '../profile/profile';
import type { PriceList } from '../shopping/prices';
import type { MacroTargets } from '../targets/macroTargets';

import type { RecipeIndex } from './planRecipe';

export interface CostContext {
  recipes: RecipeIndex;
  /** The result of `listPortionFactors`. */
  portionFactors: readonly number[];
  prices: PriceList;
}

export interface PlanContext extends CostContext {
  targets: Pick<MacroTargets, 'kcal' | 'proteinG'>;
  /** The allergies of the whole household: allergen ids and free text. */
  allergies: readonly string[];
  preferences: readonly DietPreference[];
  /** The categories that a fast excludes on each date; an absent date has none. */
  fastExclusions: Readonly<Partial<Record<LocalDate, readonly FoodCategory[]>>>;
}
