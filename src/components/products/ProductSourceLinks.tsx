import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { Product } from '../../domain/products/product';
import { buildProductItem } from '../../domain/products/productItem';
import { useNavigator } from '../../hooks/useNavigator';
import { useOpenLink } from '../../hooks/useOpenLink';
import { LinkRow } from '../common/LinkRow';
import { ListCard } from '../common/ListCard';

const PRODUCT_PAGE_URL = 'https://world.openfoodfacts.org/product';

interface ProductSourceLinksProps {
  product: Product;
  target: LogTarget;
}

/** The correction link, and the credit that the Open Database License requires. */
export function ProductSourceLinks({ product, target }: ProductSourceLinksProps): ReactElement {
  const { t } = useTranslation('barcode');
  const navigator = useNavigator();
  const openLink = useOpenLink();
  const { sourceCode } = product;

  function openCorrectionForm(): void {
    const productItem = buildProductItem(product);
    navigator.navigate('ManualEntry', { ...target, barcode: sourceCode, productItem });
  }

  return (
    <ListCard>
      <LinkRow
        icon="pencil-outline"
        title={t('product.correct')}
        subtitle={t('product.correctDetail')}
        onPress={openCorrectionForm}
      />
      <LinkRow
        role="link"
        icon="open-in-new"
        tint="water"
        title={t('product.credit')}
        subtitle={t('product.creditDetail')}
        onPress={() => openLink(`${PRODUCT_PAGE_URL}/${sourceCode}`)}
      />
    </ListCard>
  );
}
