import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../domain/common/dates';
import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDayNutrients } from '../../store/diary/diarySelectors';
import { selectTargetsOnDate } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';
import { SummaryCard } from '../common/Card';
import { Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { MacroTile } from '../home/MacroTile';

interface DayTotalCardProps {
  date: LocalDate;
  action?: ButtonProps;
}

export function DayTotalCard({ date, action }: DayTotalCardProps): ReactElement {
  const { t } = useTranslation('diary');
  const { formatKcal, formatNumber } = useFormatters();
  const totals = useAppSelector(state => selectDayNutrients(state, date));
  const targets = useAppSelector(state => selectTargetsOnDate(state, date));

  return (
    <SummaryCard>
      <Row gap="sm" justify="space-between">
        <AppText variant="caption" tone="onSummaryMuted">
          <AppText variant="heading" tone="onSummary">
            {formatNumber(totals.kcal)}
          </AppText>{' '}
          {t('day.ofTarget', { target: formatKcal(targets.kcal) })}
        </AppText>
        {action && <Button variant="onSummary" size="small" style={styles.action} {...action} />}
      </Row>
      <ProgressBar progress={totals.kcal / targets.kcal} trackTone="summaryTrack" />
      <Row gap="sm" align="stretch">
        {MACRO_KEYS.map(key => (
          <MacroTile
            key={key}
            macroKey={key}
            eatenG={totals.kcal === 0 ? 0 : totals[key]}
            targetG={targets[key]}
          />
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -SPACING.xs },
});
