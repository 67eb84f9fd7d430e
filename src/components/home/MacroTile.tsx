import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '../../constants/layout';
import { MACRO_COLORS } from '../../constants/macroColors';
import type { MacroKey } from '../../domain/nutrition/nutrients';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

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
      <AppText variant="caption" tone="onSummaryMuted" numberOfLines={1} adjustsFontSizeToFit>
        {name}
      </AppText>
      <Row align="baseline" wrap style={styles.amounts}>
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
}));
