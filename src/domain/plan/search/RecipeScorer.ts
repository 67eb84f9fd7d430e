import { countDaysBetween, type LocalDate } from '../../common/dates';
import type { MealSlot } from '../../diary/mealSlot';
import { countHouseholdServings } from '../../household/portions';
import type { Basket } from '../../shopping/Basket';
import type { PlanContext } from '../planContext';
import { buildBasket } from '../planCost';
import type { PlannedMeal } from '../plannedMeal';
import type { PlanNutrients, PlanRecipe } from '../planRecipe';

import { fitServings, listDishMeals, type Dish, type DraftMeal } from './draft';
import {
  calculateCostUnit,
  calculateOverspendPenalty,
  calculateProteinPenalty,
  calculateRequirementPenalty,
  calculateShoppingPenalty,
  calculateTimePenalty,
} from './penalties';
import { VarietyTracker } from './VarietyTracker';

/** Requirements grow with the cost weight, so that a saving does not outweigh them. */
const REQUIREMENT_GROWTH_RATIO = 0.25;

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
  /** The most that the dish may add to the cost, in minor units. */
  maxCost: number;
  meals: readonly OpenMeal[];
}

/** Scores a recipe against the rest of a plan: its groceries, its recipes and each day's totals. */
export class RecipeScorer {
  private readonly variety: VarietyTracker;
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
    this.basket = buildBasket(meals, context);
    this.variety = new VarietyTracker(minRecipeCount);
    for (const { recipeId = '', date } of meals) {
      const planRecipe = context.recipes.get(recipeId);
      if (planRecipe) {
        this.variety.addRecipe(planRecipe, countDaysBetween(firstDate, date));
      }
    }
  }

  private getHouseholdServings(userServings: number): number {
    let servingCount = this.householdServingsCache.get(userServings);
    if (servingCount === undefined) {
      servingCount = countHouseholdServings(userServings, this.context.portionFactors);
      this.householdServingsCache.set(userServings, servingCount);
    }
    return servingCount;
  }

  addGroceries(meals: readonly DraftMeal[]): void {
    for (const { planRecipe, servings } of meals) {
      this.basket.addServings(planRecipe.groceryAmounts, this.getHouseholdServings(servings));
    }
  }

  removeGroceries(meals: readonly DraftMeal[]): void {
    for (const { planRecipe, servings } of meals) {
      this.basket.addServings(planRecipe.groceryAmounts, -this.getHouseholdServings(servings));
    }
  }

  addDish(dish: Dish): void {
    this.variety.addRecipe(dish.meal.planRecipe, dish.meal.day.index);
    this.addGroceries(listDishMeals(dish));
  }

  removeDish(dish: Dish): void {
    this.variety.removeRecipe(dish.meal.planRecipe, dish.meal.day.index);
    this.removeGroceries(listDishMeals(dish));
  }

  /** Lower is better. `costWeight` is the penalty for 1 USD per adult. */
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
      requirementPenalty * (1 + costWeight * REQUIREMENT_GROWTH_RATIO) +
      calculateOverspendPenalty(basketChange.cost - dish.maxCost, this.costUnit) +
      proteinPenalty +
      calculateShoppingPenalty(planRecipe, basketChange, this.costUnit, costWeight) +
      this.variety.calculatePenalty(planRecipe, dish.slot, dish.dayIndex)
    );
  }
}
