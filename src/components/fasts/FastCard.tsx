import type { ReactElement } from 'react';

import type { Fast } from '../../domain/fasts/fast';
import { useFastSummary } from '../../hooks/fasts/useFastSummary';
import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { IllustrationTile } from '../common/Tile';
import { Touchable } from '../common/Touchable';

import { FAST_TILES } from './fastAppearance';

/** The progress of one fast, without its private intention. Opens the fast. */
export function FastCard({ fast }: { fast: Fast }): ReactElement {
  const navigator = useNavigator();
  const { title, headline, detail, progress } = useFastSummary(fast);
  return (
    <Touchable
      aria-label={[title, headline, detail].join(', ')}
      onPress={() => navigator.navigate('FastDetail', { fastId: fast.id })}
    >
      <Card>
        <Row gap="md">
          <IllustrationTile {...FAST_TILES[fast.kind]} size={52} />
          <Column fill>
            <AppText variant="caption" weight="semibold" tone="violetText">
              {title}
            </AppText>
            <AppText variant="subheading">{headline}</AppText>
            <AppText variant="caption" tone="textMuted">
              {detail}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={22} tone="textMuted" />
        </Row>
        {progress.phase !== 'scheduled' && (
          <ProgressBar progress={progress.ratio} tone="violetText" />
        )}
      </Card>
    </Touchable>
  );
}
