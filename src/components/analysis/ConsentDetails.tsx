import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { readModelProviderName } from '../../config/modelProvider';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';

const POINTS = [
  { key: 'provider', illustration: 'framed-picture', tint: 'water' },
  { key: 'server', illustration: 'bullseye', tint: 'violet' },
  { key: 'retention', illustration: 'mobile-phone', tint: 'action' },
] as const;

/** States what an analysis sends, to whom, and what is kept. */
export function ConsentDetails(): ReactElement {
  const { t } = useTranslation('analysis');
  const provider = readModelProviderName() ?? t('consent.defaultProvider');
  return (
    <>
      <ListCard>
        {POINTS.map(({ key, illustration, tint }) => (
          <ListRow
            key={key}
            leading={<IllustrationTile name={illustration} tint={tint} />}
            title={t(`consent.points.${key}.title`, { provider })}
            subtitle={t(`consent.points.${key}.message`)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" tone="textMuted" align="center">
        {t('consent.footnote')}
      </AppText>
    </>
  );
}
