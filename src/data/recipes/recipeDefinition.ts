import type { GroceryId } from '../groceries/groceries';
import type { IllustrationName } from '../illustrationNames';

export interface RecipeDefinition {
  /** Stored in planned meals and templates, so an id is never renamed. */
  id: string;
  title: string;
  illustration: IllustrationName;
  slots: ('breakfast' | 'lunch' | 'dinner' | 'snack')[];
  servings: number;
  /** Excludes unattended soaking or chilling overnight. */
  totalMinutes: number;
  /** True when a second batch is still good the next day. */
  isGoodAsLeftovers?: boolean;
  /** Amounts for all servings, each in the `measure.unit` of its grocery. */
  ingredients: Partial<Record<GroceryId, number>>;
  /** Steps state no amounts, so they hold for any number of servings. */
  steps: string[];
}
