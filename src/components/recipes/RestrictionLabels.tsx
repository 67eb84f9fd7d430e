import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import { getDietExclusions } from '../../domain/diets/dietRules';
import { findExcludedCategories } from '../../domain/diets/foodCategories';
import type { FoodItem } from '../../domain/food/foodItem';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { AppText } from '../common/AppText';
import { FastConflictLabel } from '../fasts/FastConflictLabel';

interface RestrictionLabelsProps {
  items: readonly FoodItem[];
  /** Without it, fasts are not checked. */
  date?: LocalDate;
}

/** Inline text for the end of a row's subtitle: the allergens, diet and fast that `items` break. */
export function RestrictionLabels({ items, date }: RestrictionLabelsProps): ReactElement {
  const { t } = useTranslation('plan');
  const violatedDiet = useAppSelector(state => selectProfile(state).preferences)
    .filter(preference => preference !== 'high_protein')
    .find(diet => findExcludedCategories(items, getDietExclusions([diet])).length > 0);
  return (
    <>
      <AllergenLabel items={items} />
      {violatedDiet && (
        <>
          {' · '}
          <AppText variant="caption" weight="semibold" tone="warningText">
            {t(`dietConflicts.${violatedDiet}`)}
          </AppText>
        </>
      )}
      {date !== undefined && <FastConflictLabel items={items} date={date} />}
    </>
  );
}
