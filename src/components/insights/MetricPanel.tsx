import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/common/dates';
import type { MetricSeries } from '../../domain/insights/metricSeries';
import type { PeriodKind } from '../../domain/insights/period';
import { useMetricText } from '../../hooks/insights/useMetricText';
import { Row } from '../common/Layout';

import { ChartEmptyState, type ChartEmptyStateProps } from './ChartEmptyState';
import { Headline } from './Headline';
import { MetricChart } from './MetricChart';
import { PointListButton } from './PointListButton';

export interface ChartPanelProps {
  kind: PeriodKind;
  onSelect: (date: LocalDate) => void;
  onLog: () => void;
}

interface MetricPanelProps extends ChartPanelProps, ChartEmptyStateProps {
  series: MetricSeries;
}

/** The content of a chart card: the headline and the chart, or the empty state. */
export function MetricPanel({
  series,
  kind,
  topic,
  onSelect,
  onLog,
}: MetricPanelProps): ReactElement {
  const { name, headline, summary, listRows } = useMetricText(series, kind);
  if (series.overall.value === undefined) {
    return <ChartEmptyState topic={topic} onLog={onLog} />;
  }
  return (
    <>
      <Row gap="xs">
        <Headline {...headline} />
        <PointListButton name={name} kind={kind} listRows={listRows} onSelect={onSelect} />
      </Row>
      <MetricChart series={series} kind={kind} summary={summary} onSelect={onSelect} />
    </>
  );
}
