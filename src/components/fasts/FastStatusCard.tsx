import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import type { FastSummary } from '../../hooks/fasts/useFastSummary';
import { AppText } from '../common/AppText';
import { HaloIllustration } from '../common/HaloIllustration';
import { Illustration } from '../common/Illustration';
import { Column } from '../common/Layout';
import { ProgressRing } from '../common/ProgressRing';

import { FAST_TILES } from './fastAppearance';
import { FastDayGrid } from './FastDayGrid';
import { FastHeroCard } from './FastHeroCard';

interface FastStatusCardProps {
  fast: Fast;
  summary: FastSummary;
}

/** The main card of a fast: its progress, or a blessing once it is completed. */
export function FastStatusCard({ fast, summary }: FastStatusCardProps): ReactElement {
  const { t } = useTranslation('fasts');
  const { headline, detail, progress } = summary;

  if (progress.phase === 'completed') {
    return (
      <FastHeroCard
        graphic={<HaloIllustration name="dove" />}
        title={t(fast.endedAt ? 'completed.endedTitle' : 'completed.title')}
        message={t(fast.endedAt ? 'completed.endedMessage' : 'completed.message')}
        passageTopic="completed"
      >
        <Column>
          <AppText variant="label" tone="gold" align="center">
            {headline}
          </AppText>
          <AppText variant="caption" tone="onSummaryMuted" align="center">
            {detail}
          </AppText>
        </Column>
      </FastHeroCard>
    );
  }

  const ring = (
    <ProgressRing
      size={140}
      strokeWidth={10}
      tone="gold"
      trackTone="summaryTrack"
      progress={progress.ratio}
      label={t('progress.label')}
      valueText={headline}
    >
      <Illustration name={FAST_TILES[fast.kind].name} size={64} />
    </ProgressRing>
  );
  return (
    <FastHeroCard graphic={ring} title={headline} message={detail} passageTopic={fast.kind}>
      {progress.dayCount > 1 && (
        <FastDayGrid dayCount={progress.dayCount} dayNumber={progress.dayNumber} />
      )}
    </FastHeroCard>
  );
}
