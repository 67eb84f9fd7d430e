import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { MACRO_COLORS } from '../../constants/macroColors';
import { COLUMN_MAX_FONT_SCALE } from '../../constants/typography';
import { MACRO_KEYS, type MacroKey } from '../../domain/nutrition/nutrients';
import { calculateMacroKcal, KCAL_PER_GRAM } from '../../domain/targets/macroTargets';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { SummaryCard } from '../common/Card';
import { Column, Row } from '../common/Layout';

interface TargetSummaryCardProps {
  /** Undefined while the field is invalid. */
  kcal: number | undefined;
  macros: Record<MacroKey, number> | undefined;
}

function KcalFigure({ label, kcal }: { label: string; kcal: number | undefined }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { formatNumber } = useFormatters();
  return (
    <Column accessible fill>
      <AppText
        variant="caption"
        tone="onSummaryMuted"
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      <Row gap="xs" align="baseline" wrap>
        <AppText variant="title" tone="onSummary">
          {kcal === undefined ? t('targets.missingValue') : formatNumber(kcal)}
        </AppText>
        <AppText
          variant="caption"
          tone="onSummaryMuted"
          maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
        >
          {t('common:units.kcal')}
        </AppText>
      </Row>
    </Column>
  );
}

/** The calorie target beside the calories from the macros, and each macro's share of the latter. */
export function TargetSummaryCard({ kcal, macros }: TargetSummaryCardProps): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const macroKcal = macros && calculateMacroKcal(macros);
  const getShare = (key: MacroKey): number =>
    macroKcal ? (macros[key] * KCAL_PER_GRAM[key]) / macroKcal : 0;
  return (
    <SummaryCard>
      <Row gap="sm" align="flex-start">
        <KcalFigure label={t('targets.calorieTarget')} kcal={kcal} />
        <KcalFigure label={t('targets.fromMacros')} kcal={macroKcal} />
      </Row>
      <Row
        aria-hidden
        align="stretch"
        style={[styles.bar, { backgroundColor: colors.summaryTrack }]}
      >
        {MACRO_KEYS.map(key => (
          <View
            key={key}
            style={{ flex: getShare(key), backgroundColor: colors[MACRO_COLORS[key].fill] }}
          />
        ))}
      </Row>
      <Row justify="space-between" gap="xs" wrap>
        {MACRO_KEYS.map(key => (
          <AppText key={key} variant="caption" weight="semibold" tone={MACRO_COLORS[key].onSummary}>
            {t('targets.share', {
              name: t(`common:nutrients.${key}`),
              percent: macros ? formatPercent(getShare(key)) : t('targets.missingValue'),
            })}
          </AppText>
        ))}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
