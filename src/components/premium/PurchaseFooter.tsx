import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_VARIANTS } from '../../constants/typography';
import { PURCHASE_STATUSES } from '../../domain/premium/purchase';
import type { PremiumPurchase } from '../../hooks/premium/usePremiumPurchase';
import { useRestorePurchases } from '../../hooks/premium/useRestorePurchases';
import { useNavigator } from '../../hooks/useNavigator';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Skeleton } from '../common/Skeleton';

export function PurchaseFooter({ purchase }: { purchase: PremiumPurchase }): ReactElement {
  const { t } = useTranslation(['premium', 'common']);
  const navigator = useNavigator();
  const { isRestoring, startRestore } = useRestorePurchases();
  const { subscriptionState, product, notice, isPurchasing } = purchase;

  if (subscriptionState === 'active') {
    return <Button fill label={t('common:actions.done')} onPress={() => navigator.goBack()} />;
  }
  // A purchase already exists, so a second one is not offered.
  if (PURCHASE_STATUSES.some(status => status === notice)) {
    return (
      <Button
        fill
        icon="refresh"
        label={t('checkAgain')}
        isLoading={isRestoring}
        onPress={startRestore}
      />
    );
  }
  if (!product && notice) {
    return <Button fill icon="refresh" label={t('retry')} onPress={purchase.reloadProduct} />;
  }
  return (
    <Column fill gap="sm">
      <Column align="center">
        {product ? (
          <AppText variant="subheading" align="center">
            {t(`price.${product.billingPeriod}`, { price: product.displayPrice })}
          </AppText>
        ) : (
          <View accessible role="progressbar" aria-label={t('priceLoading')}>
            <Skeleton width={140} height={TEXT_VARIANTS.subheading.lineHeight} />
          </View>
        )}
        <AppText variant="caption" tone="textMuted" align="center">
          {t('renewalSummary')}
        </AppText>
      </Column>
      <Button
        label={t(subscriptionState === 'expired' ? 'resubscribe' : 'subscribe')}
        disabled={!product}
        isLoading={isPurchasing}
        onPress={() => product && purchase.purchaseProduct(product.id)}
      />
    </Column>
  );
}
