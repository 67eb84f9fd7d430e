import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '../../domain/common/arrays';
import { INTAKE_STATUSES, type MicronutrientReport } from '../../domain/insights/micronutrients';
import type { Period } from '../../domain/insights/period';
import { usePeriodFormatters } from '../../hooks/insights/usePeriodFormatters';
import { useUnratedReason } from '../../hooks/insights/useUnratedReason';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectProfile } from '../../store/profile/profileSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SummaryCard } from '../common/Card';
import { ListCard } from '../common/ListCard';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';

import { Headline } from './Headline';
import { IntakeRow } from './IntakeRow';
import { Note } from './Note';

interface MicronutrientDetailsProps {
  report: MicronutrientReport;
  period: Period;
}

export function MicronutrientDetails({ report, period }: MicronutrientDetailsProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatNumber } = useFormatters();
  const { formatRange } = usePeriodFormatters(period.kind);
  const { birthYear, sex } = useAppSelector(selectProfile);
  const unratedReason = useUnratedReason(report);
  const intakesByStatus = groupBy(report.intakes, intake => intake.status);
  const adequateCount = intakesByStatus.get('adequate')?.length ?? 0;
  const ratedCount = report.intakes.filter(intake => intake.status !== 'unrated').length;
  return (
    <>
      {unratedReason === undefined ? (
        <SummaryCard gap="sm">
          <Headline
            isOnSummary
            caption={formatRange(period)}
            value={formatNumber(adequateCount)}
            detail={t('nutrients.summaryDetail', { total: formatNumber(ratedCount) })}
          />
          <ProgressBar progress={adequateCount / ratedCount} trackTone="summaryTrack" />
          <AppText variant="caption" tone="onSummaryMuted">
            {t('nutrients.summaryCaption', { count: report.dayCount })}
          </AppText>
        </SummaryCard>
      ) : (
        <Banner tint="action" title={formatRange(period)} message={unratedReason} />
      )}
      {INTAKE_STATUSES.filter(status => intakesByStatus.has(status)).map(status => (
        <Section key={status} title={t(`nutrients.statuses.${status}`)}>
          <ListCard>
            {intakesByStatus.get(status)?.map(intake => (
              <IntakeRow key={intake.key} intake={intake} />
            ))}
          </ListCard>
        </Section>
      ))}
      <Note>{t('nutrients.source')}</Note>
      {(birthYear === undefined || sex === undefined) && <Note>{t('nutrients.defaults')}</Note>}
    </>
  );
}
