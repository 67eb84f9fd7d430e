import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MACRO_KEYS } from '../../domain/nutrition/nutrients';
import type { EnergyTargets } from '../../domain/targets/suggestedTargets';
import { useMetricFormatters } from '../../hooks/insights/useMetricFormatters';
import { Banner } from '../common/Banner';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';

import { Note } from './Note';

const TARGET_KEYS = ['kcal', ...MACRO_KEYS] as const;

interface TargetProposalProps {
  currentTargets: EnergyTargets;
  /** Undefined when `currentTargets` already agree with the estimate. */
  proposedTargets: EnergyTargets | undefined;
}

export function TargetProposal({
  currentTargets,
  proposedTargets,
}: TargetProposalProps): ReactElement {
  const { t } = useTranslation('insights');
  const { formatMetric } = useMetricFormatters();
  if (!proposedTargets) {
    return (
      <Banner
        tint="action"
        icon="check-circle"
        title={t('expenditure.proposal.matchTitle')}
        message={t('expenditure.proposal.matchMessage', {
          amount: formatMetric('kcal', currentTargets.kcal),
        })}
      />
    );
  }
  return (
    <Section title={t('expenditure.proposal.title')}>
      <Note>{t('expenditure.proposal.message')}</Note>
      <ListCard>
        {TARGET_KEYS.map(key => (
          <ListRow
            key={key}
            title={t(`metrics.${key}`)}
            subtitle={t('expenditure.proposal.current', {
              amount: formatMetric(key, currentTargets[key]),
            })}
            value={formatMetric(key, proposedTargets[key])}
          />
        ))}
      </ListCard>
    </Section>
  );
}
