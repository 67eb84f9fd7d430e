import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import { useFastSummary } from '../../hooks/fasts/useFastSummary';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsTimedFastAllowed } from '../../store/fasts/fastSelectors';
import { Banner } from '../common/Banner';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { PrayerCard } from '../faith/PrayerCard';

import { DeleteFastButton } from './DeleteFastButton';
import { CompletedFastButtons, EditFastButton, EndFastButton } from './FastActions';
import { FastExclusionGrid } from './FastExclusionGrid';
import { FastStatusCard } from './FastStatusCard';

function TimedFastBanner(): ReactElement {
  const { t } = useTranslation('fasts');
  return useAppSelector(selectIsTimedFastAllowed) ? (
    <Banner
      tint="water"
      icon="water"
      title={t('detail.careTitle')}
      message={t('detail.careMessage')}
    />
  ) : (
    <Banner title={t('detail.disallowedTitle')} message={t('detail.disallowedMessage')} />
  );
}

export function FastDetail({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation('fasts');
  const summary = useFastSummary(fast);
  const isCompleted = summary.progress.phase === 'completed';
  const isActive = !isCompleted && summary.progress.phase !== 'scheduled';
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={summary.title}
          trailing={!isActive && <DeleteFastButton fast={fast} />}
        />
      }
      footer={
        <>
          {isActive && <EndFastButton fast={fast} />}
          {isCompleted ? <CompletedFastButtons fast={fast} /> : <EditFastButton fast={fast} />}
        </>
      }
    >
      {fast.hours && !isCompleted && <TimedFastBanner />}
      <FastStatusCard fast={fast} summary={summary} />
      {fast.intention !== undefined && (
        <PrayerCard
          title={t('detail.intention')}
          text={fast.intention}
          icon="lock-outline"
          tint="violet"
        />
      )}
      {fast.exclusions.length > 0 && <FastExclusionGrid exclusions={fast.exclusions} />}
    </ScrollScreen>
  );
}
