import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MACRO_COLORS } from '../../constants/macroColors';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../domain/common/dates';
import { MACRO_KEYS, type Nutrients } from '../../domain/nutrition/nutrients';
import { projectDayAmount } from '../../domain/portion/dayProjection';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiaryDates } from '../../hooks/useDiaryDates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectToday } from '../../store/device/deviceSlice';
import { selectDayNutrients } from '../../store/diary/diarySelectors';
import { selectTargetsOnDate } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

interface DayEffectCardProps {
  date: LocalDate;
  addedNutrients: Nutrients;
  replacedNutrients?: Nutrients;
}

/** The totals of `date` against its targets, as they will be after saving. */
export function DayEffectCard({ date, ...nutrients }: DayEffectCardProps): ReactElement | null {
  const { t } = useTranslation(['logFood', 'common']);
  const { formatDate, formatGrams, formatKcal, formatNumber } = useFormatters();
  const { status } = useDiaryDates(useMemo(() => [date], [date]));
  const isToday = useAppSelector(selectToday) === date;
  const targets = useAppSelector(state => selectTargetsOnDate(state, date));
  const dayNutrients = useAppSelector(state => selectDayNutrients(state, date));
  if (status !== 'ready') {
    return null;
  }

  const change = { ...nutrients, dayNutrients };
  const kcal = Math.round(projectDayAmount('kcal', change) ?? 0);
  return (
    <Card>
      <Column accessible gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="label">
            {isToday
              ? t('dayEffect.today')
              : t('dayEffect.otherDay', { date: formatDate(date, 'medium') })}
          </AppText>
          <AppText variant="caption" weight="semibold">
            {t(kcal > targets.kcal ? 'dayEffect.over' : 'dayEffect.remaining', {
              amount: formatKcal(Math.abs(targets.kcal - kcal)),
            })}
          </AppText>
        </Row>
        <ProgressBar progress={kcal / targets.kcal} />
        <AppText variant="caption" tone="textMuted">
          {t('dayEffect.ofTarget', {
            amount: formatNumber(kcal),
            target: formatKcal(targets.kcal),
          })}
        </AppText>
      </Column>
      <Row gap="md" align="flex-start">
        {MACRO_KEYS.map(key => {
          const grams = projectDayAmount(key, change);
          return (
            <Column key={key} accessible fill gap="xs">
              <AppText
                variant="caption"
                weight="semibold"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {t(`common:nutrients.${key}`)}
              </AppText>
              <ProgressBar
                progress={(grams ?? 0) / Math.max(1, targets[key])}
                tone={MACRO_COLORS[key].fill}
              />
              <AppText
                variant="caption"
                tone="textMuted"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {grams === undefined
                  ? t('common:unknown')
                  : t('dayEffect.ofTarget', {
                      amount: formatNumber(grams),
                      target: formatGrams(targets[key]),
                    })}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
