import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestFoods } from '../../domain/insights/foodSuggestions';
import type { NutrientIntake } from '../../domain/insights/micronutrients';
import { usePortionText } from '../../hooks/food/usePortionText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectAllowedFoods } from '../../store/insights/insightsSelectors';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { FoodTile } from '../food/FoodTile';

import { Note } from './Note';

export function SuggestedFoodList({ intake }: { intake: NutrientIntake }): ReactElement {
  const { t } = useTranslation('insights');
  const { formatNutrient } = useFormatters();
  const formatPortion = usePortionText();
  const allowedFoods = useAppSelector(selectAllowedFoods);
  return (
    <>
      {suggestFoods(allowedFoods, intake).map(({ nameKey, item, amount }) => (
        <Row key={nameKey} accessible gap="md">
          <FoodTile item={item} size={38} />
          <Column fill>
            <AppText variant="caption" weight="semibold">
              {t('nutrients.tryOne', { first: t(`foods.${nameKey}`) })}
            </AppText>
            <Note>
              {t('nutrients.suggestion', {
                amount: formatNutrient(intake.key, amount),
                portion: formatPortion(item),
              })}
            </Note>
          </Column>
        </Row>
      ))}
    </>
  );
}
