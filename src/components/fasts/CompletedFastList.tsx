import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import { useFastSummary } from '../../hooks/fasts/useFastSummary';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectCompletedFasts } from '../../store/fasts/fastSelectors';
import { MAX_COMPLETED_FAST_COUNT } from '../../store/fasts/fastThunks';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { IllustrationTile } from '../common/Tile';

import { FAST_TILES } from './fastAppearance';

function CompletedFastRow({ fast }: { fast: Fast }): ReactElement {
  const navigator = useNavigator();
  const { title, headline, detail } = useFastSummary(fast);
  return (
    <ListRow
      title={title}
      subtitle={`${headline}\n${detail}`}
      leading={<IllustrationTile {...FAST_TILES[fast.kind]} />}
      hasChevron
      onPress={() => navigator.navigate('FastDetail', { fastId: fast.id })}
    />
  );
}

export function CompletedFastList(): ReactElement | null {
  const { t } = useTranslation('fasts');
  const fasts = useAppSelector(selectCompletedFasts);
  const isAtLimit = fasts.length >= MAX_COMPLETED_FAST_COUNT;
  return fasts.length === 0 ? null : (
    <Section
      title={t('sections.past')}
      detail={isAtLimit ? t('sections.pastLimit', { count: MAX_COMPLETED_FAST_COUNT }) : undefined}
    >
      <ListCard>
        {fasts.map(fast => (
          <CompletedFastRow key={fast.id} fast={fast} />
        ))}
      </ListCard>
    </Section>
  );
}
