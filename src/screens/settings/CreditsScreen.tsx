import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { IllustrationTile } from '../../components/common/Tile';
import { useOpenLink } from '../../hooks/useOpenLink';

const SOURCES = [
  { id: 'foods', illustration: 'red-apple', url: 'https://fdc.nal.usda.gov' },
  { id: 'products', illustration: 'canned-food', url: 'https://world.openfoodfacts.org' },
  { id: 'scripture', illustration: 'open-book', url: 'https://worldenglish.bible' },
  { id: 'intakes', illustration: 'balance-scale', url: 'https://www.dietaryguidelines.gov' },
  { id: 'prices', illustration: 'shopping-cart', url: 'https://www.ers.usda.gov' },
  {
    id: 'illustrations',
    illustration: 'sunflower',
    url: 'https://github.com/microsoft/fluentui-emoji',
  },
  { id: 'icons', illustration: 'compass', url: 'https://pictogrammers.com' },
  { id: 'typeface', illustration: 'scroll', url: 'https://github.com/googlefonts/literata' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const openLink = useOpenLink();
  return (
    <ScrollScreen header={<ScreenHeader title={t('credits.title')} />}>
      <ListCard>
        {SOURCES.map(({ id, illustration, url }) => (
          <ListRow
            key={id}
            role="link"
            leading={<IllustrationTile name={illustration} />}
            title={t(`credits.${id}.title`)}
            subtitle={t(`credits.${id}.message`)}
            hasChevron
            onPress={() => openLink(url)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" tone="textMuted">
        {t('credits.disclaimer')}
      </AppText>
    </ScrollScreen>
  );
}
