import type { IllustrationName } from '../../../data/illustrationNames';

const DEFAULT_ILLUSTRATION: IllustrationName = 'shopping-cart';

/** The first match applies, so a category precedes the broader ones that include it. */
const CATEGORY_ILLUSTRATIONS: readonly (readonly [string, IllustrationName])[] = [
  ['en:pizzas', 'pizza'],
  ['en:sandwiches', 'sandwich'],
  ['en:soups', 'steaming-bowl'],
  ['en:noodles', 'steaming-bowl'],
  ['en:pastas', 'spaghetti'],
  ['en:salads', 'green-salad'],
  ['en:meals', 'shallow-pan-of-food'],
  ['en:frozen-desserts', 'ice-cream'],
  ['en:breakfast-cereals', 'bowl-with-spoon'],
  ['en:yogurts', 'bowl-with-spoon'],
  ['en:cheeses', 'cheese-wedge'],
  ['en:peanut-butters', 'peanuts'],
  ['en:butters', 'butter'],
  ['en:honeys', 'honey-pot'],
  ['en:biscuits', 'cookie'],
  ['en:cakes', 'shortcake'],
  ['en:viennoiseries', 'croissant'],
  ['en:chocolates', 'chocolate-bar'],
  ['en:bars', 'chocolate-bar'],
  ['en:confectioneries', 'candy'],
  ['en:desserts', 'custard'],
  ['en:breads', 'bread'],
  ['en:rices', 'cooked-rice'],
  ['en:nuts', 'chestnut'],
  ['en:popcorn', 'popcorn'],
  ['en:salty-snacks', 'pretzel'],
  ['en:sweet-snacks', 'cookie'],
  ['en:eggs', 'egg'],
  ['en:seafood', 'fish'],
  ['en:poultries', 'poultry-leg'],
  ['en:prepared-meats', 'bacon'],
  ['en:meats', 'cut-of-meat'],
  ['en:vegetable-oils', 'olive'],
  ['en:spreads', 'jar'],
  ['en:condiments', 'jar'],
  ['en:sauces', 'jar'],
  ['en:dairies', 'glass-of-milk'],
  ['en:milk-substitutes', 'glass-of-milk'],
  ['en:coffees', 'hot-beverage'],
  ['en:teas', 'teacup-without-handle'],
  ['en:beers', 'beer-mug'],
  ['en:alcoholic-beverages', 'wine-glass'],
  ['en:coconut-waters', 'coconut'],
  ['en:juices-and-nectars', 'beverage-box'],
  ['en:beverages', 'cup-with-straw'],
  ['en:legumes', 'beans'],
  ['en:canned-foods', 'canned-food'],
  ['en:fruits-based-foods', 'red-apple'],
  ['en:vegetables-based-foods', 'leafy-green'],
  ['en:cereals-and-their-products', 'sheaf-of-rice'],
];

export function getCategoryIllustration(categories: readonly string[]): IllustrationName {
  const match = CATEGORY_ILLUSTRATIONS.find(([category]) => categories.includes(category));
  return match?.[1] ?? DEFAULT_ILLUSTRATION;
}
