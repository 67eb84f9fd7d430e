import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '../../constants/themes';
import { COLUMN_MAX_FONT_SCALE, COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../domain/common/dates';
import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useNavigator } from '../../hooks/useNavigator';
import { selectDayNutrients } from '../../store/diary/diarySelectors';
import { selectTargetsOnDate } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SummaryCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressRing } from '../common/ProgressRing';

import { MacroTile } from './MacroTile';

interface FigureRowProps {
  icon: IconName;
  tone: ColorToken;
  label: string;
  value: string;
}

function FigureRow({ icon, tone, label, value }: FigureRowProps): ReactElement {
  return (
    <Row accessible justify="space-between" wrap>
      <Row gap="xs">
        <Icon name={icon} size={18} tone={tone} />
        <AppText tone="onSummaryMuted" maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </Row>
      <AppText
        variant="label"
        weight="bold"
        tone="onSummary"
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      >
        {value}
      </AppText>
    </Row>
  );
}

export function CalorieSummaryCard({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const navigator = useNavigator();
  const { formatNumber } = useFormatters();
  const nutrients = useAppSelector(state => selectDayNutrients(state, date));
  const targets = useAppSelector(state => selectTargetsOnDate(state, date));
  const remainingKcal = targets.kcal - Math.round(nutrients.kcal);
  const eaten = formatNumber(nutrients.kcal);
  const target = formatNumber(targets.kcal);
  return (
    <SummaryCard>
      <Row gap="lg">
        <ProgressRing
          size={116}
          strokeWidth={11}
          progress={nutrients.kcal / targets.kcal}
          tone={remainingKcal < 0 ? 'gold' : 'calories'}
          trackTone="summaryTrack"
          label={t('common:nutrients.kcal')}
          valueText={t('calories.value', { eaten, target })}
        >
          <AppText
            variant={Math.abs(remainingKcal) < 10_000 ? 'title' : 'heading'}
            tone="onSummary"
            maxFontSizeMultiplier={1}
          >
            {formatNumber(Math.abs(remainingKcal))}
          </AppText>
          <AppText
            variant="caption"
            tone="onSummaryMuted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(remainingKcal < 0 ? 'calories.over' : 'calories.left')}
          </AppText>
        </ProgressRing>
        <Column fill gap="sm">
          <FigureRow
            icon="silverware-fork-knife"
            tone="onSummaryCalories"
            label={t('calories.eaten')}
            value={eaten}
          />
          <FigureRow icon="target" tone="gold" label={t('calories.target')} value={target} />
          <Button
            variant="onSummary"
            size="small"
            icon="chart-bar"
            label={t('calories.insights')}
            onPress={() => navigator.navigate('Insights')}
          />
        </Column>
      </Row>
      <Row gap="sm" align="stretch">
        {MACRO_KEYS.map(key => (
          <MacroTile
            key={key}
            macroKey={key}
            eatenG={nutrients.kcal === 0 ? 0 : nutrients[key]}
            targetG={targets[key]}
          />
        ))}
      </Row>
    </SummaryCard>
  );
}
