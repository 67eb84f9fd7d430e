import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectRemainingPhotoCount } from '../../store/entitlement/entitlementSlice';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { IllustrationTile } from '../common/Tile';

const TIPS = [
  { key: 'angle', illustration: 'green-salad', tint: 'action' },
  { key: 'light', illustration: 'sun', tint: 'warning' },
  { key: 'scale', illustration: 'fork-and-knife', tint: 'water' },
] as const;

export function PhotoTips(): ReactElement {
  const { t } = useTranslation('analysis');
  const remainingCount = useAppSelector(selectRemainingPhotoCount);
  return (
    <>
      <EmptyState
        illustration="camera-with-flash"
        title={t('capture.heading')}
        message={t('capture.message')}
      />
      <ListCard>
        {TIPS.map(({ key, illustration, tint }) => (
          <ListRow
            key={key}
            leading={<IllustrationTile name={illustration} tint={tint} />}
            title={t(`capture.tips.${key}.title`)}
            subtitle={t(`capture.tips.${key}.message`)}
          />
        ))}
      </ListCard>
      {remainingCount !== undefined && (
        <AppText variant="caption" tone="textMuted" align="center">
          {t('capture.remaining', { count: remainingCount })}
        </AppText>
      )}
    </>
  );
}
