import { BAKING } from './baking';
import { BREADS } from './breads';
import { CONDIMENTS } from './condiments';
import { DAIRY_AND_EGGS } from './dairyAndEggs';
import { DISHES } from './dishes';
import { DRINKS } from './drinks';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES_AND_NUTS } from './legumesAndNuts';
import { MEATS } from './meats';
import { SEAFOOD } from './seafood';
import { SEASONINGS } from './seasonings';
import { SNACKS_AND_SWEETS } from './snacksAndSweets';
import { SOUPS } from './soups';
import { VEGETABLES } from './vegetables';

/**
 * The common foods. They are text, so that loading this module allocates nothing. An entry is a
 * heading line followed by one indented line for each variant:
 *
 *     Egg noodles * | steaming-bowl | noodles | gluten, egg
 *       cooked | 20110 | 1 cup=160
 *       dry | 20109 | 1 cup=38
 *
 * Heading: name | illustration | synonyms | allergens
 * - "*" after the name marks a staple, which ranks higher in search.
 * - "?" after an allergen means "may contain".
 *
 * Variant: label | source | portions
 * - The first variant is the food as it is usually eaten. The label "-" adds nothing to the name.
 * - The source is an SR28 NDB number; "~" and a number, for a food that borrows the values of the
 *   nearest row; or a mixture of rows with their weights in grams, "01079:290 + 14210:60".
 * - A portion is a label and the edible grams of one unit. The first is the default serving.
 */
export const COMMON_FOOD_TABLES: readonly string[] = [
  DAIRY_AND_EGGS,
  MEATS,
  GRAINS,
  BREADS,
  FRUITS,
  VEGETABLES,
  LEGUMES_AND_NUTS,
  SEAFOOD,
  DRINKS,
  DISHES,
  SOUPS,
  SNACKS_AND_SWEETS,
  CONDIMENTS,
  BAKING,
  SEASONINGS,
];
