import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PURCHASE_STATUSES } from '../../domain/premium/purchase';
import { restorePurchases } from '../../store/entitlement/entitlementThunks';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

import { useStoreName } from './useStoreName';

const OUTCOMES_WITH_MESSAGE = ['active', 'notFound', ...PURCHASE_STATUSES] as const;

interface RestorePurchases {
  isRestoring: boolean;
  /** Reports its outcome with a toast. */
  startRestore: () => Promise<void>;
}

export function useRestorePurchases(): RestorePurchases {
  const { t } = useTranslation('premium');
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const store = useStoreName();
  const [isRestoring, setIsRestoring] = useState(false);

  async function startRestore(): Promise<void> {
    setIsRestoring(true);
    const outcome = await dispatch(restorePurchases());
    setIsRestoring(false);
    if (outcome !== 'cancelled') {
      const messageKey = OUTCOMES_WITH_MESSAGE.find(key => key === outcome) ?? 'failed';
      showToast({ message: t(`restore.${messageKey}`, { store }) });
    }
  }

  return { isRestoring, startRestore };
}
