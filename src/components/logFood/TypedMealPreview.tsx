import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { sumItemNutrients, type FoodItem } from '../../domain/food/foodItem';
import type { MealPart } from '../../domain/logFood/mealParts';
import type { AllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import type { TypedMeal } from '../../hooks/logFood/useTypedMeal';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { FastConflictNotice } from '../fasts/FastConflictNotice';
import { EditableItemRow } from '../food/EditableItemRow';
import { FoodTile, SUMMARY_TILE_SIZE } from '../food/FoodTile';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';
import { DayEffectCard } from '../portion/DayEffectCard';

import { UnresolvedPartRow } from './UnresolvedPartRow';

interface TypedMealPreviewProps {
  meal: TypedMeal;
  date: LocalDate;
  allergenCheck: AllergenCheck;
}

export function TypedMealPreview({
  meal,
  date,
  allergenCheck,
}: TypedMealPreviewProps): ReactElement {
  const { t } = useTranslation('logFood');
  const { parts, items, unresolvedCount, isCaloriesOnly, correctPart } = meal;
  const nutrients = sumItemNutrients(items);
  const incompleteCaption =
    unresolvedCount > 0 ? t('typedMeal.incomplete', { count: unresolvedCount }) : undefined;

  function renderPart(part: MealPart): ReactElement {
    const handlers = {
      onChange: (item: FoodItem) => correctPart(part.key, item),
      onRemove: parts.length > 1 ? () => correctPart(part.key, null) : undefined,
    };
    if (!part.item) {
      return <UnresolvedPartRow key={part.key} part={part} {...handlers} />;
    }
    const otherItems = parts.filter(other => other !== part).flatMap(other => other.item ?? []);
    return (
      <EditableItemRow
        key={part.key}
        item={part.item}
        otherItems={otherItems}
        context="meal"
        date={date}
        {...handlers}
      />
    );
  }

  return (
    <Column gap="md">
      <AllergenBanner check={allergenCheck} />
      <FastConflictNotice items={items} date={date} />
      {!isCaloriesOnly && <ListCard>{parts.map(renderPart)}</ListCard>}
      {items.length > 0 && (
        <MealSummaryCard
          nutrients={nutrients}
          caption={isCaloriesOnly ? items[0]?.name : incompleteCaption}
          leading={isCaloriesOnly && <FoodTile item={items[0]} size={SUMMARY_TILE_SIZE} />}
        />
      )}
      {(isCaloriesOnly || unresolvedCount > 0) && (
        <AppText variant="caption" tone="textMuted">
          {t(isCaloriesOnly ? 'quickCalories.hint' : 'typedMeal.unresolvedHint')}
        </AppText>
      )}
      {unresolvedCount === 0 && <DayEffectCard date={date} addedNutrients={nutrients} />}
    </Column>
  );
}
