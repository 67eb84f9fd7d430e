import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { listMealParts, type MealPart } from '../../domain/logFood/mealParts';
import {
  buildCalorieItem,
  MAX_PORTION_KCAL,
  parseCalorieQuery,
} from '../../domain/logFood/quickCalories';
import { applyRegionalPint } from '../../domain/logFood/regionalPint';
import { selectAuthoredItemsByName } from '../../store/foodLibrary/foodLibrarySelectors';
import { useAppSelector } from '../useAppStore';
import { useFieldSchemas } from '../useFieldSchemas';
import { useServices } from '../useServices';

const MAX_QUERY_LENGTH = 500;

interface QueryInterpretation {
  /** Empty when the query is a plain search or is invalid. */
  parts: MealPart[];
  isCaloriesOnly?: boolean;
  error?: string;
}

export interface TypedMeal extends QueryInterpretation {
  query: string;
  setQuery: (query: string) => void;
  /** The items of the resolved parts. */
  items: FoodItem[];
  unresolvedCount: number;
  /** Replaces the item of the part with `key`; null removes the part. */
  correctPart: (key: string, item: FoodItem | null) => void;
}

function useQueryInterpretation(query: string): QueryInterpretation {
  const { t } = useTranslation('logFood');
  const { buildNumberField } = useFieldSchemas();
  const authoredItems = useAppSelector(selectAuthoredItemsByName);
  const locale = useServices().deviceInfo.getLocale();

  return useMemo(() => {
    if (query.length > MAX_QUERY_LENGTH) {
      return { parts: [], error: t('query.tooLong', { maxLength: MAX_QUERY_LENGTH }) };
    }
    const calorieQuery = parseCalorieQuery(query);
    if (!calorieQuery) {
      const parts = listMealParts(query, authoredItems);
      return { parts: parts.map(part => applyRegionalPint(part, locale)) };
    }
    const result = buildNumberField({ min: 0, max: MAX_PORTION_KCAL }).safeParse(
      calorieQuery.kcalText,
    );
    if (!result.success) {
      return { parts: [], error: result.error.issues[0]?.message };
    }
    const item = buildCalorieItem(calorieQuery.name || t('quickCalories.name'), result.data);
    return { parts: [{ key: query, line: query, name: item.name, item }], isCaloriesOnly: true };
  }, [query, authoredItems, locale, buildNumberField, t]);
}

/** Reads the query as a meal or a calorie number. A correction lasts while its part's text is unchanged. */
export function useTypedMeal(): TypedMeal {
  const [query, setQuery] = useState('');
  const [corrections, setCorrections] = useState<ReadonlyMap<string, FoodItem | null>>(new Map());
  const interpretation = useQueryInterpretation(query);

  const parts = useMemo(
    () =>
      interpretation.parts
        .filter(part => corrections.get(part.key) !== null)
        .map(part => ({ ...part, item: corrections.get(part.key) ?? part.item })),
    [interpretation, corrections],
  );
  const items = useMemo(() => parts.flatMap(part => part.item ?? []), [parts]);

  function changeQuery(nextQuery: string): void {
    const deletedKeys = interpretation.parts
      .filter(({ line }) => nextQuery === '' || (query.includes(line) && !nextQuery.includes(line)))
      .map(part => part.key);
    setCorrections(new Map([...corrections].filter(([key]) => !deletedKeys.includes(key))));
    setQuery(nextQuery);
  }

  return {
    ...interpretation,
    query,
    parts,
    items,
    unresolvedCount: parts.length - items.length,
    setQuery: changeQuery,
    correctPart: (key, item) => setCorrections(new Map(corrections).set(key, item)),
  };
}
