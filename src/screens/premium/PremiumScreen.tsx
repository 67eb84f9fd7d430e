import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FreeFeatureSection } from '../../components/premium/FreeFeatureSection';
import { PremiumHeroCard } from '../../components/premium/PremiumHeroCard';
import { PurchaseFooter } from '../../components/premium/PurchaseFooter';
import { PurchaseNoticeBanner } from '../../components/premium/PurchaseNoticeBanner';
import { SubscriptionSection } from '../../components/premium/SubscriptionSection';
import { usePremiumPurchase } from '../../hooks/premium/usePremiumPurchase';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation('premium');
  const purchase = usePremiumPurchase();
  const { subscriptionState, expiresAt, notice } = purchase;
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} dismissal="close" />}
      footer={<PurchaseFooter purchase={purchase} />}
      contentKey={notice ?? subscriptionState}
    >
      {notice && <PurchaseNoticeBanner notice={notice} />}
      <PremiumHeroCard state={subscriptionState} expiresAt={expiresAt} />
      {subscriptionState !== 'active' && <FreeFeatureSection />}
      <SubscriptionSection />
    </ScrollScreen>
  );
}
