import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tint } from '../../constants/themes';
import type { PurchaseNotice } from '../../hooks/premium/usePremiumPurchase';
import { useStoreName } from '../../hooks/premium/useStoreName';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';

const NOTICE_APPEARANCE: Record<PurchaseNotice, { tint: Tint; icon: IconName }> = {
  alreadyOwned: { tint: 'warning', icon: 'restore' },
  awaitingVerification: { tint: 'warning', icon: 'cloud-sync' },
  cancelled: { tint: 'warning', icon: 'information' },
  notAllowed: { tint: 'warning', icon: 'lock' },
  pending: { tint: 'warning', icon: 'timer-sand' },
  productUnavailable: { tint: 'warning', icon: 'store-off' },
  refused: { tint: 'danger', icon: 'credit-card-off' },
  rejected: { tint: 'danger', icon: 'alert' },
  storeUnreachable: { tint: 'warning', icon: 'wifi-off' },
};

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }): ReactElement {
  const { t } = useTranslation('premium');
  const store = useStoreName();
  return (
    <Banner
      {...NOTICE_APPEARANCE[notice]}
      title={t(`notices.${notice}.title`, { store })}
      message={t(`notices.${notice}.message`, { store })}
    />
  );
}
