import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PackageSize, Product, Serving, Size } from '../../domain/products/product';
import { usePortionText } from '../../hooks/food/usePortionText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';

/** The brand, package size and serving size. `product` is absent for the user's own food. */
export function ProductFacts({ product }: { product: Product | undefined }): ReactElement {
  const { t } = useTranslation('barcode');
  const formatPortion = usePortionText();

  function formatSize({ amount, unit }: Size): string {
    return formatPortion({ grams: amount, isLiquid: unit === 'ml' });
  }

  function formatPackageSize({ containerCount, ...containerSize }: PackageSize): string {
    const size = formatSize(containerSize);
    return containerCount > 1 ? t('product.multipack', { containerCount, size }) : size;
  }

  function formatServing({ portion, ...servingSize }: Serving): string {
    const size = formatSize(servingSize);
    return portion
      ? t('product.servingWithMeasure', { measure: formatPortion({ grams: 0, portion }), size })
      : t('product.serving', { size });
  }

  const titleParts = product
    ? [product.brand, product.packageSize && formatPackageSize(product.packageSize)]
    : [t('product.ownFood')];
  const title = titleParts.filter(Boolean).join(' · ');
  return (
    <Column fill>
      <AppText variant="label">{title || t('product.code', { code: product?.sourceCode })}</AppText>
      {product?.serving && (
        <AppText variant="caption" tone="textMuted">
          {formatServing(product.serving)}
        </AppText>
      )}
      {product?.isPrepared && (
        <AppText variant="caption" weight="semibold" tone="warningText">
          {t('product.prepared')}
        </AppText>
      )}
    </Column>
  );
}
