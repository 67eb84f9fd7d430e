import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPassage, type PassageId } from '../../domain/faith/passage';
import { COMPARISON_DAY_COUNT, COMPARISON_KINDS } from '../../domain/insights/dayComparisons';
import type { Strength } from '../../domain/insights/weekFindings';
import type { WeeklyReview } from '../../domain/insights/weeklyReview';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectProfile } from '../../store/profile/profileSlice';
import { CoachCard } from '../coach/CoachCard';
import { Section } from '../common/Section';

import { ComparisonCard } from './ComparisonCard';
import { Note } from './Note';
import { WeekFiguresCard } from './WeekFiguresCard';

/** The passage on which the scripture coach comments. */
const STRENGTH_PASSAGE_IDS: Record<Strength['topic'], PassageId> = {
  calories: 'exodus_16_18',
  protein: 'proverbs_24_3',
  training: 'acts_17_28',
  sleep: 'psalms_3_5',
  water: 'psalms_65_9',
  logging: 'psalms_90_12',
};

export function ReviewContent({ review }: { review: WeeklyReview }): ReactElement {
  const { t } = useTranslation(['weeklyReview', 'coaches']);
  const navigator = useNavigator();
  const { formatMetric } = useMetricFormatters();
  const coachId = useAppSelector(state => selectProfile(state).coachId);
  const { figures, strength, suggestion, fastingDayCount, comparisons } = review;
  return (
    <>
      <WeekFiguresCard figures={figures} />
      <CoachCard
        coachId={coachId}
        detail={t('strengthTitle')}
        passage={coachId === 'bible' ? getPassage(STRENGTH_PASSAGE_IDS[strength.topic]) : undefined}
        message={t(`strength.${strength.topic}.${coachId}`, {
          days: t('days', { count: strength.dayCount }),
        })}
        action={{
          label: t('coaches:card.switch'),
          'aria-label': t('coaches:card.switchLabel'),
          onPress: () => navigator.navigate('CoachPicker'),
        }}
      />
      <CoachCard
        coachId={coachId}
        detail={t('suggestionTitle')}
        message={t(`suggestion.${suggestion.topic}.${coachId}`, {
          amount: 'amount' in suggestion ? formatMetric(suggestion.metric, suggestion.amount) : '',
          days: 'dayCount' in suggestion ? t('days', { count: suggestion.dayCount }) : '',
        })}
      />
      {fastingDayCount > 0 && <Note>{t('fastingNote', { count: fastingDayCount })}</Note>}
      {COMPARISON_KINDS.map(kind => (
        <Section
          key={kind}
          title={t(`comparisons.${kind}.title`)}
          detail={t('comparisons.detail', { count: COMPARISON_DAY_COUNT })}
        >
          <ComparisonCard kind={kind} comparison={comparisons[kind]} coachId={coachId} />
        </Section>
      ))}
      {COMPARISON_KINDS.some(kind => comparisons[kind]) && <Note>{t('comparisons.note')}</Note>}
    </>
  );
}
