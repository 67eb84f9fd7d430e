import { countDaysBetween, type LocalDate } from '../../common/dates';
import type { MealSlot } from '../../diary/mealSlot';
import { countHouseholdServings } from '../../household/portions';
import type { Basket } from '../../shopping/Basket';
import type { PlanContext } from '../planContext';
import { buildBasket, listBatches } from '../planCost';
import type { PlannedMeal } from '../plannedMeal';
import type { PlanNutrients, PlanRecipe } from '../planRecipe';

import { fitServings } from './draft';
import {
  calculateCostUnit,
  calculateProteinPenalty,
  calculateRequirementPenalty,
  calculateShoppingPenalty,
  calculateTimePenalty,
} from './penalties';
import { VarietyTracker } from './VarietyTracker';

/** One meal to fill, with the totals of the other meals of its day. */
export interface OpenMeal {
  kcal: number;
  otherTotals: PlanNutrients;
  targets: PlanNutrients;
}

/** The meals to fill with one recipe, which is cooked in `slot` on the day `dayIndex`. */
export interface OpenDish {
  slot: MealSlot;
  dayIndex: number;
  preferredMinutes: number;
  meals: readonly OpenMeal[];
}

/** Scores a recipe against the rest of a plan: its groceries, its recipes and each day's totals. */
export class RecipeScorer {
  readonly variety: VarietyTracker;
  readonly basket: Basket;
  private readonly costUnit: number;
  private readonly householdServingsCache = new Map<number, number>();

  /** Day indexes count from `firstDate`. */
  constructor(
    meals: readonly PlannedMeal[],
    firstDate: LocalDate,
    minRecipeCount: number,
    private readonly context: PlanContext,
  ) {
    this.costUnit = calculateCostUnit(context);
    this.basket = buildBasket(listBatches(meals, context), context.prices);
    this.variety = new VarietyTracker(minRecipeCount);
    for (const { recipeId = '', date } of meals) {
      const planRecipe = context.recipes.get(recipeId);
      if (planRecipe) {
        this.variety.addRecipe(planRecipe, countDaysBetween(firstDate, date));
      }
    }
  }

  getHouseholdServings(userServings: number): number {
    let servingCount = this.householdServingsCache.get(userServings);
    if (servingCount === undefined) {
      servingCount = countHouseholdServings(userServings, this.context.portionFactors);
      this.householdServingsCache.set(userServings, servingCount);
    }
    return servingCount;
  }

  /** Lower is better. The requirements grow with `costWeight`, so saving money never outweighs them. */
  calculatePenalty(planRecipe: PlanRecipe, dish: OpenDish, costWeight: number): number {
    let requirementPenalty = calculateTimePenalty(planRecipe, dish.preferredMinutes);
    let proteinPenalty = 0;
    let servingCount = 0;
    for (const { kcal, otherTotals, targets } of dish.meals) {
      const servings = fitServings(planRecipe, kcal);
      servingCount += this.getHouseholdServings(servings);
      proteinPenalty += calculateProteinPenalty(
        otherTotals.proteinG + planRecipe.proteinG * servings,
        targets,
      );
      requirementPenalty += calculateRequirementPenalty(
        otherTotals.kcal + planRecipe.kcal * servings,
        otherTotals.produceG + planRecipe.produceG * servings,
        targets,
      );
    }
    const basketChange = this.basket.calculateChange(planRecipe.groceryAmounts, servingCount);
    return (
      requirementPenalty * (1 + costWeight / 2) +
      proteinPenalty +
      calculateShoppingPenalty(planRecipe, basketChange, this.costUnit, costWeight) +
      this.variety.calculatePenalty(planRecipe, dish.slot, dish.dayIndex)
    );
  }
}
