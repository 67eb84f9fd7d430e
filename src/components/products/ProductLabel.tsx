import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../domain/products/product';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Section } from '../common/Section';

import { ProductAllergenCard } from './ProductAllergenCard';

/** Memoised, so that typing an amount does not repeat the allergen detection. */
export const ProductLabel = memo(function ProductLabel({
  product,
}: {
  product: Product;
}): ReactElement {
  const { t } = useTranslation('barcode');
  const { ingredientsText } = product;
  return (
    <>
      <Section title={t('product.allergens')}>
        <ProductAllergenCard product={product} />
      </Section>
      <Section title={t('product.ingredients')}>
        <Card>
          <AppText selectable tone={ingredientsText === undefined ? 'textMuted' : 'text'}>
            {ingredientsText ?? t('product.noIngredients')}
          </AppText>
        </Card>
      </Section>
    </>
  );
});
