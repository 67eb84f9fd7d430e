import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBarcodeKey } from '../../domain/barcode/barcode';
import { useNavigator } from '../../hooks/useNavigator';
import type { LogFoodRouteParams } from '../../navigation/routes/logFoodRoutes';
import { Banner } from '../common/Banner';
import { BottleSizeSheet } from '../products/BottleSizeSheet';

/** Explains why Manual entry has a barcode. With `name` or `productItem`, the user is correcting a product. */
export function ManualBarcodeBanner({
  barcode = '',
  name,
  productItem,
  isProductUnknown,
  date,
}: LogFoodRouteParams['ManualEntry']): ReactElement | null {
  const { t } = useTranslation('barcode');
  const navigator = useNavigator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const barcodeKey = getBarcodeKey(barcode);
  if (barcodeKey === undefined) {
    return null;
  }
  if (name !== undefined || productItem) {
    return (
      <Banner
        tint="water"
        icon="barcode"
        title={t('manual.correctionTitle')}
        message={t('manual.correctionMessage')}
      />
    );
  }
  return (
    <>
      <Banner
        tint="water"
        icon={isProductUnknown ? 'barcode-off' : 'barcode'}
        title={t(isProductUnknown ? 'manual.notFoundTitle' : 'manual.newProductTitle')}
        message={t('manual.newProductMessage')}
        action={{ icon: 'water', label: t('manual.isWater'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <BottleSizeSheet
          bottle={{ barcode: barcodeKey }}
          date={date}
          onLogged={params => navigator.replace('ScannedWater', params)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
