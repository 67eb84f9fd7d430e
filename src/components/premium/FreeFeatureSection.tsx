import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Section } from '../common/Section';
import { IllustrationTile } from '../common/Tile';

/** Gives two columns on a phone, and one with large text. */
const MIN_COLUMN_WIDTH = 120;

const FREE_FEATURES = [
  { id: 'logging', illustration: 'memo', tint: 'warning' },
  { id: 'allergens', illustration: 'peanuts', tint: 'danger' },
  { id: 'planning', illustration: 'basket', tint: 'action' },
  { id: 'coaches', illustration: 'open-book', tint: 'violet' },
  { id: 'insights', illustration: 'bar-chart', tint: 'water' },
  { id: 'backup', illustration: 'package', tint: 'warning' },
] as const;

export function FreeFeatureSection(): ReactElement {
  const { t } = useTranslation('premium');
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <Section title={t('free.title')}>
      <Card>
        <Row gap="md" wrap>
          {FREE_FEATURES.map(({ id, illustration, tint }) => (
            <Row key={id} gap="sm" style={columnStyle}>
              <IllustrationTile name={illustration} tint={tint} size={38} />
              <AppText variant="caption" weight="semibold" fill>
                {t(`free.${id}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
