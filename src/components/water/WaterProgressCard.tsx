import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { convertFromMl, convertToMl } from '../../domain/common/units';
import { WATER_AMOUNTS } from '../../domain/water/waterAmounts';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useWaterProgress } from '../../hooks/water/useWaterProgress';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressRing } from '../common/ProgressRing';

import { WaterAmountSheet } from './WaterAmountSheet';

/** Below this window width, a smaller ring keeps the three buttons on one line. */
const NARROW_WINDOW_WIDTH = 360;

export function WaterProgressCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('water');
  const { formatNumber, formatVolume } = useFormatters();
  const units = useAppSelector(state => selectProfile(state).units);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { totalMl, goalMl, addWater } = useWaterProgress(date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = formatNumber(convertFromMl(totalMl, units));
  const goal = formatVolume(goalMl);

  async function addCustomAmount(ml: number): Promise<void> {
    await addWater(ml, 'custom');
    setIsSheetOpen(false);
  }

  return (
    <Card>
      <Row gap="md">
        <ProgressRing
          size={isNarrow ? 56 : 76}
          strokeWidth={isNarrow ? 6 : 8}
          progress={totalMl / goalMl}
          tone="water"
          trackTone="waterTint"
          label={t('title')}
          valueText={t('progress', { total, goal })}
        >
          <Icon name={totalMl >= goalMl ? 'water-check' : 'water'} tone="water" size={26} />
        </ProgressRing>
        <Column fill gap="sm">
          <AppText variant="caption" tone="textMuted">
            <AppText variant="subheading">{total}</AppText> {t('ofGoal', { goal })}
          </AppText>
          <Row gap="xs" wrap>
            {WATER_AMOUNTS[units].quickAmounts.map(amount => (
              <Button
                key={amount}
                fill
                size="small"
                variant="water"
                style={styles.button}
                label={t('quickAmount', { amount: formatNumber(amount) })}
                aria-label={t('addAmount', { amount: formatVolume(convertToMl(amount, units)) })}
                onPress={() => addWater(convertToMl(amount, units), 'quick')}
              />
            ))}
            <Button
              fill
              size="small"
              variant="water"
              style={styles.button}
              label={t('custom')}
              aria-label={t('addCustom')}
              onPress={() => setIsSheetOpen(true)}
            />
          </Row>
        </Column>
      </Row>
      {isSheetOpen && (
        <WaterAmountSheet
          title={t('customTitle')}
          message={t('customMessage')}
          onConfirm={addCustomAmount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});
