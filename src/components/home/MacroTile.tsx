import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/layout';
import { MACRO_COLORS } from '../../constants/macroColors';
import { COLUMN_MAX_FONT_SCALE } from '../../constants/typography';
import type { MacroKey } from '../../domain/nutrition/nutrients';
import { useIsNarrowWindow } from '../../hooks/home/useIsNarrowWindow';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

/** In a narrower window, the target goes below the amount in all three tiles. */
const MIN_INLINE_WINDOW_WIDTH = 375;

interface MacroTileProps {
  macroKey: MacroKey;
  /** Undefined when no logged food states this macro. */
  eatenG: number | undefined;
  targetG: number;
}

export function MacroTile({ macroKey, eatenG, targetG }: MacroTileProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const { formatNumber, formatGrams, formatNutrient } = useFormatters();
  const isStacked = useIsNarrowWindow(MIN_INLINE_WINDOW_WIDTH);
  const name = t(`common:nutrients.${macroKey}`);
  const target = formatGrams(targetG);
  return (
    <Column
      accessible
      aria-label={t('macro.label', { name, amount: formatNutrient(macroKey, eatenG), target })}
      fill
      gap="xs"
      justify="space-between"
      style={styles.tile}
    >
      <AppText
        variant="caption"
        tone="onSummaryMuted"
        maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
      >
        {name}
      </AppText>
      <Row align="baseline" wrap style={[styles.amounts, isStacked && styles.stacked]}>
        <AppText variant="label" weight="bold" tone="onSummary">
          {eatenG === undefined ? t('macro.unknownAmount') : formatNumber(eatenG)}
        </AppText>
        <AppText variant="caption" tone="onSummaryMuted">
          {t('macro.target', { target })}
        </AppText>
      </Row>
      <ProgressBar
        progress={(eatenG ?? 0) / targetG}
        tone={MACRO_COLORS[macroKey].fill}
        trackTone="summaryTrack"
      />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: { padding: 10, borderRadius: RADIUS.tile, backgroundColor: colors.summaryTile },
  amounts: { columnGap: 3 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
}));
