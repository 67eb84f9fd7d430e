import type { IllustrationName } from '../../data/illustrationNames';
import type { AllergenTag } from '../allergens/allergen';
import type { Measure, Portion } from '../food/foodItem';
import type { Nutrients } from '../nutrition/nutrients';

/** A `meal` defaults to a food as it is eaten, and a `recipe` ingredient to the raw food. */
export type FoodContext = 'meal' | 'recipe';

export interface Food {
  /** The SR28 NDB number, or a slug of the name for a food that is derived from other rows. */
  id: string;
  name: string;
  /** The SR28 description; for a mixture, the names of its components. */
  description: string;
  per100g: Nutrients;
  /** Labels are singular. Weights are of the edible part. */
  measures: Measure[];
  defaultGrams: number;
  defaultPortion?: Portion;
  gramsPerMl?: number;
  /** The inedible share of the purchased weight, such as peel or bone. */
  refusePercent: number;
  illustration: IllustrationName;
  /** The allergens that `name` does not reveal. */
  allergens: AllergenTag[];
  /** The names of the components of a mixture. */
  ingredientsText?: string;
  isCommon: boolean;
}

export interface ScoredFood {
  food: Food;
  /** From 0 to 1; exactly 1 only for the name or a synonym of a common food. */
  score: number;
  /** The terms of the query that name another food: "salmon" when "salmon bagel" matches a bagel. */
  omittedTerms: string[];
}
