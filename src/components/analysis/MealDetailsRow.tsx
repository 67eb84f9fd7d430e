import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { EstimateReview } from '../../hooks/analysis/useEstimateReview';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { MealSlotPicker } from '../food/MealSlotPicker';

/** The date and the slot that the meal is saved to, and the note that was sent with its photo. */
export function MealDetailsRow({
  entry,
  review,
}: {
  entry: FoodEntry;
  review: EstimateReview;
}): ReactElement {
  const { t } = useTranslation('analysis');
  const { formatDate } = useFormatters();
  return (
    <Row gap="md">
      <Column fill>
        <AppText variant="label">{formatDate(entry.date, 'full')}</AppText>
        {entry.photoNote !== undefined && (
          <AppText variant="caption" tone="textMuted">
            {t('result.note', { note: entry.photoNote })}
          </AppText>
        )}
      </Column>
      <MealSlotPicker slot={review.slot} onChange={review.changeSlot} />
    </Row>
  );
}
