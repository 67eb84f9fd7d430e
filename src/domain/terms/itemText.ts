import type { FoodItem } from '../food/foodItem';

/** Returns the name and the ingredient list of `item` as separate sentences. */
export function getItemText({ name, ingredientsText }: FoodItem): string {
  return ingredientsText ? `${name}. ${ingredientsText}` : name;
}
