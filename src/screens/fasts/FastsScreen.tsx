import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HaloIllustration } from '../../components/common/HaloIllustration';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { CompletedFastList } from '../../components/fasts/CompletedFastList';
import { FastCard } from '../../components/fasts/FastCard';
import { FastHeroCard } from '../../components/fasts/FastHeroCard';
import { FastKindList } from '../../components/fasts/FastKindList';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentFasts } from '../../store/fasts/fastSelectors';

export function FastsScreen(): ReactElement {
  const { t } = useTranslation('fasts');
  const currentFasts = useAppSelector(selectCurrentFasts);
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      {currentFasts.length === 0 && (
        <FastHeroCard
          graphic={<HaloIllustration name="folded-hands" />}
          title={t('intro.title')}
          message={t('intro.message')}
          passageTopic="intro"
        />
      )}
      {currentFasts.map(fast => (
        <FastCard key={fast.id} fast={fast} />
      ))}
      <FastKindList />
      <CompletedFastList />
    </ScrollScreen>
  );
}
