import { allergenIdSchema, type AllergenTag } from '../allergens/allergen';
import { removeDuplicates } from '../common/arrays';
import { illustrationSchema } from '../common/illustration';
import { createLazyGetter } from '../common/lazy';
import { sumBy } from '../common/math';
import { scaleNutrients, sumNutrients } from '../nutrition/nutrients';

import { listCommonEntries, type CommonEntry, type CommonVariant } from './commonTable';
import type { Food } from './food';
import { parsePortions } from './portions';
import { getSr28Food, getSr28Id } from './sr28';
import { splitWords } from './terms';

type SourceValues = Pick<Food, 'description' | 'per100g' | 'refusePercent' | 'ingredientsText'>;

const ROW_ID_PATTERN = /^\d{5}$/;
const COMPONENT_ID_PATTERN = /\d{5}(?=:)/g;

const foodByVariant = new Map<CommonVariant, Food>();

function formatName(entry: CommonEntry, { label }: CommonVariant): string {
  return label === '' ? entry.name : `${entry.name}, ${label}`;
}

function getVariantId(entry: CommonEntry, variant: CommonVariant): string {
  return ROW_ID_PATTERN.test(variant.source)
    ? variant.source
    : splitWords(formatName(entry, variant)).join('-');
}

const getVariantsById = createLazyGetter(() => {
  const variantsById = new Map<string, { entry: CommonEntry; variant: CommonVariant }>();
  for (const entry of listCommonEntries()) {
    for (const variant of entry.variants) {
      variantsById.set(getVariantId(entry, variant), { entry, variant });
    }
  }
  return variantsById;
});

function requireSr28Food(rowId: string): Food {
  const food = getSr28Food(rowId);
  if (!food) {
    throw new RangeError(`rowId must be an SR28 NDB number, received "${rowId}"`);
  }
  return food;
}

function resolveMixture(source: string): SourceValues {
  const components = source.split(' + ').map(text => {
    const [rowId = '', grams] = text.split(':');
    return { food: requireSr28Food(rowId), grams: Number(grams) };
  });
  const totalGrams = sumBy(components, ({ grams }) => grams);
  const ingredientsText = components
    .map(({ food }) => getVariantsById().get(food.id)?.entry.name ?? food.name)
    .join(', ');
  const per100g = sumNutrients(
    components.map(({ food, grams }) => scaleNutrients(food.per100g, grams / totalGrams)),
  );
  return { description: ingredientsText, per100g, refusePercent: 0, ingredientsText };
}

function resolveSource(source: string): SourceValues {
  if (source.includes(' + ')) {
    return resolveMixture(source);
  }
  const { description, per100g, refusePercent } = requireSr28Food(source.replace('~', ''));
  return { description, per100g, refusePercent };
}

function parseAllergen(text: string): AllergenTag {
  return {
    id: allergenIdSchema.parse(text.replace('?', '')),
    level: text.endsWith('?') ? 'may_contain' : 'contains',
  };
}

/** A mixture may contain the allergens that the table declares for its components. */
function listAllergens(entry: CommonEntry, { source }: CommonVariant): AllergenTag[] {
  const tags = entry.allergens.map(parseAllergen);
  const inheritedIds = (source.match(COMPONENT_ID_PATTERN) ?? [])
    .flatMap(rowId => getVariantsById().get(rowId)?.entry.allergens ?? [])
    .map(text => parseAllergen(text).id)
    .filter(id => !tags.some(tag => tag.id === id));
  return tags.concat(removeDuplicates(inheritedIds).map(id => ({ id, level: 'may_contain' })));
}

/** Builds the food on first use; later calls return the same object. */
export function getCommonFood(entry: CommonEntry, variant: CommonVariant): Food {
  const food = foodByVariant.get(variant) ?? {
    id: getVariantId(entry, variant),
    name: formatName(entry, variant),
    illustration: illustrationSchema.parse(entry.illustration),
    allergens: listAllergens(entry, variant),
    isCommon: true,
    ...resolveSource(variant.source),
    ...parsePortions(variant.portions),
  };
  foodByVariant.set(variant, food);
  return food;
}

export function getFood(id: string): Food | undefined {
  const common = getVariantsById().get(id);
  return common ? getCommonFood(common.entry, common.variant) : getSr28Food(id);
}

/** Returns the food of an SR28 row, under its common name when it has one. */
export function getFoodAtRow(rowIndex: number): Food {
  const rowId = getSr28Id(rowIndex);
  return getFood(rowId) ?? requireSr28Food(rowId);
}

export function listCommonFoods(): Food[] {
  return listCommonEntries().flatMap(entry =>
    entry.variants.map(variant => getCommonFood(entry, variant)),
  );
}
