import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FULL_COVERAGE_RATIO } from '../../domain/insights/nutrientTotal';
import type { MacroSeries } from '../../domain/insights/periodReport';
import { MACRO_KEYS, type MacroKey } from '../../domain/nutrition/nutrients';
import { useFormatters } from '../../hooks/useFormatters';
import { SegmentedControl } from '../common/SegmentedControl';

import { MetricPanel, type ChartPanelProps } from './MetricPanel';
import { Note } from './Note';

interface MacroPanelProps extends ChartPanelProps {
  macros: Record<MacroKey, MacroSeries>;
}

export function MacroPanel({ macros, ...panelProps }: MacroPanelProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatters();
  const [macroKey, setMacroKey] = useState<MacroKey>('proteinG');
  const { coverageRatio } = macros[macroKey];
  return (
    <>
      {MACRO_KEYS.some(key => macros[key].overall.value !== undefined) && (
        <SegmentedControl
          label={t('macros.label')}
          options={MACRO_KEYS.map(value => ({ value, label: t(`metrics.${value}`) }))}
          value={macroKey}
          onChange={setMacroKey}
        />
      )}
      <MetricPanel {...panelProps} topic="macros" series={macros[macroKey]} />
      {coverageRatio > 0 && coverageRatio < FULL_COVERAGE_RATIO && (
        <Note>{t('macros.coverage', { coverage: formatPercent(coverageRatio) })}</Note>
      )}
    </>
  );
}
