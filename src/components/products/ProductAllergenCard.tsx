import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { allergenLevelSchema, isAllergenId } from '../../domain/allergens/allergen';
import { capitalizeText } from '../../domain/common/text';
import type { Product } from '../../domain/products/product';
import { listProductAllergens } from '../../domain/products/productAllergens';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';

/** Lists every allergen of `product`, whether or not someone in the household has that allergy. */
export function ProductAllergenCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation(['barcode', 'allergens']);
  const namesByLevel = listProductAllergens(product);
  const levels = allergenLevelSchema.options.filter(level => namesByLevel[level].length > 0);
  return (
    <Card>
      {levels.length === 0 && <AppText>{t('product.noAllergens')}</AppText>}
      {levels.map(level => (
        <Column key={level} accessible gap="xs">
          <AppText variant="label">{t(`product.level.${level}`)}</AppText>
          <Row gap="xs" wrap>
            {namesByLevel[level].map(name => (
              <Badge
                key={name}
                tint={level === 'contains' ? 'danger' : 'warning'}
                label={capitalizeText(isAllergenId(name) ? t(`allergens:names.${name}`) : name)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <AppText variant="caption" tone="textMuted">
        {t('product.allergenCaution')}
      </AppText>
    </Card>
  );
}
