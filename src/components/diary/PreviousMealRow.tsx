import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { sumSavedNutrients } from '../../domain/diary/diaryDay';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import type { MealSlot } from '../../domain/diary/mealSlot';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';

interface PreviousMealRowProps {
  slot: MealSlot;
  /** The saved entries of `slot` on the previous day. */
  entries: readonly FoodEntry[];
  onRepeat: () => unknown;
}

export function PreviousMealRow({ slot, entries, onRepeat }: PreviousMealRowProps): ReactElement {
  const { t } = useTranslation('diary');
  const { formatKcal } = useFormatters();
  return (
    <Row gap="md" style={styles.row}>
      <Column accessible fill>
        <AppText variant="caption" weight="semibold" tone="textMuted">
          {t('copy.previousMeal', { kcal: formatKcal(sumSavedNutrients(entries).kcal) })}
        </AppText>
        <AppText variant="caption" tone="textMuted" numberOfLines={2}>
          {entries.map(entry => entry.name).join(' · ')}
        </AppText>
      </Column>
      <Button
        variant="secondary"
        size="small"
        icon="repeat"
        label={t('copy.repeat')}
        aria-label={t(`copy.repeatMeal.${slot}`)}
        onPress={onRepeat}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
