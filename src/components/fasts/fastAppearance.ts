import type { Tint } from '../../constants/themes';
import type { IllustrationName } from '../../data/illustrationNames';
import type { FastKind } from '../../domain/fasts/fast';
import type { FoodCategory } from '../../domain/food/foodCategory';

/** The props of the IllustrationTile of each kind. */
export const FAST_TILES: Record<FastKind, { name: IllustrationName; tint: Tint }> = {
  daniel: { name: 'herb', tint: 'action' },
  lent: { name: 'candle', tint: 'violet' },
  orthodox_lent: { name: 'church', tint: 'warning' },
  meatless_fridays: { name: 'fish', tint: 'water' },
  timed: { name: 'hourglass-not-done', tint: 'warning' },
  non_food: { name: 'mobile-phone', tint: 'violet' },
};

export const CATEGORY_ILLUSTRATIONS: Record<FoodCategory, IllustrationName> = {
  meat: 'cut-of-meat',
  pork: 'bacon',
  fish: 'fish',
  shellfish: 'shrimp',
  dairy: 'cheese-wedge',
  egg: 'cooking',
  honey: 'honey-pot',
  added_sugar: 'candy',
  refined_grain: 'spaghetti',
  leavened_bread: 'bread',
  fried: 'french-fries',
  caffeine: 'hot-beverage',
  alcohol: 'wine-glass',
};
