import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { IllustrationTile } from '../common/Tile';

const HEALTH_CONDITIONS = [
  { key: 'pregnancy', illustration: 'baby-bottle', tint: 'water' },
  { key: 'diabetes', illustration: 'pill', tint: 'warning' },
  { key: 'eatingDisorder', illustration: 'green-heart', tint: 'action' },
] as const;

/** The step before a timed fast. It offers a non-food fast instead. */
export function FastHealthCaution({ onConfirm }: { onConfirm: () => void }): ReactElement {
  const { t } = useTranslation('fasts');
  const navigator = useNavigator();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('kinds.timed.name')} />}
      footer={<Button fill label={t('caution.confirm')} onPress={onConfirm} />}
    >
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('caution.title')}
        </AppText>
        <AppText tone="textMuted">{t('caution.message')}</AppText>
      </Column>
      <ListCard>
        {HEALTH_CONDITIONS.map(({ key, illustration, tint }) => (
          <ListRow
            key={key}
            title={t(`caution.conditions.${key}`)}
            leading={<IllustrationTile name={illustration} tint={tint} />}
          />
        ))}
      </ListCard>
      <Card tint="violet">
        <Column gap="xs">
          <AppText role="heading" variant="subheading" tone="violetText">
            {t('caution.alternativeTitle')}
          </AppText>
          <AppText>{t('caution.alternativeMessage')}</AppText>
        </Column>
        <Button
          variant="outline"
          label={t('caution.alternative')}
          onPress={() => navigator.replace('FastEditor', { kind: 'non_food' })}
        />
      </Card>
    </ScrollScreen>
  );
}
