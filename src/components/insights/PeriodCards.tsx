import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../domain/common/dates';
import type { Period } from '../../domain/insights/period';
import type { PeriodReport } from '../../domain/insights/periodReport';
import { useOpenDay } from '../../hooks/insights/useOpenDay';
import { useNavigator } from '../../hooks/useNavigator';
import { Card } from '../common/Card';
import { SleepSheet } from '../training/SleepSheet';
import { WeightSheet } from '../training/WeightSheet';

import { AnalysisLinks } from './AnalysisLinks';
import { MacroPanel } from './MacroPanel';
import { MetricPanel } from './MetricPanel';
import { MicronutrientCard } from './MicronutrientCard';
import { Note } from './Note';
import { WeightPanel } from './WeightPanel';

interface PeriodCardsProps {
  report: PeriodReport;
  period: Period;
  onSelectMonth: (date: LocalDate) => void;
}

export function PeriodCards({ report, period, onSelectMonth }: PeriodCardsProps): ReactElement {
  const { t } = useTranslation('insights');
  const navigator = useNavigator();
  const openDay = useOpenDay();
  const [openSheet, setOpenSheet] = useState<'weight' | 'sleep'>();
  const { kind, endDate: date } = period;
  const chartProps = { kind, onSelect: kind === 'year' ? onSelectMonth : openDay };
  const logFood = (): void => navigator.navigate('LogFood', { date });
  const logWater = (): void => openDay(date);
  const logWorkout = (): void => navigator.navigate('WorkoutLog', { date });
  const logSleep = (): void => setOpenSheet('sleep');
  const logWeight = (): void => setOpenSheet('weight');
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <Card>
        <MetricPanel {...chartProps} topic="calories" series={report.calories} onLog={logFood} />
      </Card>
      <Card>
        <WeightPanel {...chartProps} series={report.weight} onLog={logWeight} />
      </Card>
      <MicronutrientCard report={report.micronutrients} period={period} />
      <AnalysisLinks />
      <Card>
        <MacroPanel {...chartProps} macros={report.macros} onLog={logFood} />
      </Card>
      <Card>
        <MetricPanel {...chartProps} topic="water" series={report.water} onLog={logWater} />
      </Card>
      <Card>
        <MetricPanel {...chartProps} topic="training" series={report.training} onLog={logWorkout} />
      </Card>
      <Card>
        <MetricPanel {...chartProps} topic="sleep" series={report.sleep} onLog={logSleep} />
      </Card>
      <Note>{t(kind === 'year' ? 'chart.hintMonth' : 'chart.hintDay')}</Note>
      {openSheet === 'weight' && <WeightSheet date={date} onClose={closeSheet} />}
      {openSheet === 'sleep' && <SleepSheet date={date} onClose={closeSheet} />}
    </>
  );
}
