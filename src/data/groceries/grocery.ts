/** In the order of a walk through a shop. */
export const AISLES = [
  'produce',
  'bakery',
  'meat_fish',
  'dairy_eggs',
  'canned',
  'dry_goods',
  'oils_spices',
  'frozen',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

/** The unit in which a library recipe states the amount of a grocery. */
export interface CookMeasure {
  unit: 'g' | 'ml' | 'tsp' | 'tbsp' | 'piece' | 'clove' | 'stalk' | 'slice' | 'can';
  /** The edible weight of one unit. */
  grams: number;
  /** Present when an imperial recipe measures this `g` grocery in cups. */
  gramsPerCup?: number;
  /** True when a cook does not use a fraction of one unit. */
  isIndivisible?: boolean;
}

type Container = 'bag' | 'bottle' | 'box' | 'can' | 'carton' | 'jar' | 'pack' | 'tub';

/** The smallest quantity that a shop sells. `loose` is one weight step of goods sold by weight. */
export interface Pack {
  unit: 'piece' | 'loose' | 'bulb' | 'bunch' | 'head' | 'loaf' | Container;
  /** The weight as bought. */
  grams: number;
  /** The weight without peel, bone or canning liquid; defaults to `grams`. */
  edibleGrams?: number;
  /** Present when the label states a volume. */
  volumeMl?: number;
}

export interface Grocery {
  /** Lower case; singular when `measure.unit` is `piece`. */
  name: string;
  /** The SR28 NDB number that supplies nutrients, allergens and food categories. */
  foodId: string;
  /** Other catalog foods for which a shopper buys this grocery. */
  equivalentFoodIds?: readonly string[];
  /** Groceries of one family count as the same food for the variety of a week. */
  family?: 'beans' | 'chicken' | 'lentils' | 'pasta' | 'pork' | 'rice' | 'soy';
  aisle: Aisle;
  measure: CookMeasure;
  pack: Pack;
  /** The price of the weight as bought, at PRICE_BASIS_MONTH. */
  usdPerKg: number;
  /** A pantry staple keeps for months, so a week is charged only for the amount that it uses. */
  isStaple?: boolean;
  /** Counts toward the daily minimum. Starchy roots and dried pulses do not. */
  isFruitOrVegetable?: boolean;
}

export const BY_WEIGHT: CookMeasure = { unit: 'g', grams: 1 };
