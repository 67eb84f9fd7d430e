import { isAllergenId, type AllergenLevel, type AllergenTag } from '../allergens/allergen';
import type { FoodItem, ItemAmount, Measure } from '../food/foodItem';
import { scaleNutrients } from '../nutrition/nutrients';
import { DEFAULT_PORTION } from '../portion/portionAmount';

import { BASIS_AMOUNT, type Product, type Size } from './product';

/** A container within both limits is presumed to be consumed whole. */
const MAX_SINGLE_SERVING_AMOUNTS = { g: 150, ml: 600 };
const MAX_SINGLE_SERVING_KCAL = 500;

function getBasisUnit({ serving, packageSize }: Product): Size['unit'] {
  return (serving ?? packageSize)?.unit ?? 'g';
}

/** Lists one container, then the whole multipack, unless the nutrients do not apply to their size. */
function listPackageMeasures(product: Product): Measure[] {
  const { packageSize, isPrepared } = product;
  if (isPrepared || packageSize?.unit !== getBasisUnit(product)) {
    return [];
  }
  const { amount, unit, containerCount } = packageSize;
  const pack = { label: 'pack', grams: amount * containerCount };
  const container = { label: unit === 'ml' ? 'container' : 'item', grams: amount };
  if (containerCount > 1) {
    return [container, pack];
  }
  return [unit === 'ml' ? container : pack];
}

/** Lists the units that the serving picker offers in addition to the item's own and the standard units. */
export function listProductMeasures(product: Product): Measure[] {
  const { serving } = product;
  const householdMeasures = serving?.portion
    ? [{ label: serving.portion.label, grams: serving.amount / serving.portion.quantity }]
    : [];
  return [...householdMeasures, ...listPackageMeasures(product)];
}

function getDefaultAmount(product: Product): ItemAmount {
  if (product.serving || product.nutrientBasis === 'serving') {
    return { grams: product.serving?.amount ?? 0, portion: DEFAULT_PORTION };
  }
  const unit = getBasisUnit(product);
  const [container] = listPackageMeasures(product);
  if (
    container &&
    container.grams <= MAX_SINGLE_SERVING_AMOUNTS[unit] &&
    (product.nutrients.kcal * container.grams) / BASIS_AMOUNT <= MAX_SINGLE_SERVING_KCAL
  ) {
    return { grams: container.grams, portion: { quantity: 1, label: container.label } };
  }
  return { grams: BASIS_AMOUNT, portion: undefined };
}

function buildTags(names: readonly string[], level: AllergenLevel): AllergenTag[] {
  return names.filter(isAllergenId).map(id => ({ id, level }));
}

function buildStatements(prefix: string, names: readonly string[]): string[] {
  return names.filter(name => !isAllergenId(name)).map(name => `${prefix} ${name}`);
}

/** Free-text allergies are matched against this text, so it also states the allergens without an id. */
function buildIngredientsText({ ingredientsText, allergens, traces }: Product): string | undefined {
  const sentences = [
    ingredientsText,
    ...buildStatements('Contains', allergens),
    ...buildStatements('May contain', traces),
  ];
  return sentences.filter(Boolean).join('. ') || undefined;
}

/** Returns one serving of `product`, else one small container, else 100 g or 100 ml. */
export function buildProductItem(product: Product): FoodItem {
  const amount = getDefaultAmount(product);
  const factor = product.nutrientBasis === 'serving' ? 1 : amount.grams / BASIS_AMOUNT;
  return {
    name: product.name,
    ...amount,
    isLiquid: getBasisUnit(product) === 'ml',
    nutrients: scaleNutrients(product.nutrients, factor),
    edited: false,
    nutrientSource: 'label',
    illustration: product.illustration,
    allergens: [
      ...buildTags(product.allergens, 'contains'),
      ...buildTags(product.traces, 'may_contain'),
    ],
    ingredientsText: buildIngredientsText(product),
  };
}
