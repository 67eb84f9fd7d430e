import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { analysisConsentChanged } from '../../store/analysis/analysisSlice';
import { ConfirmationDialog } from '../common/ConfirmationDialog';

import { ConsentDetails } from './ConsentDetails';

interface ConsentSheetProps {
  /** Called after the consent is stored. */
  onAccept: () => unknown;
  onDecline: () => void;
}

export function ConsentSheet({ onAccept, onDecline }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();

  function acceptConsent(): unknown {
    dispatch(analysisConsentChanged(true));
    return onAccept();
  }

  return (
    <ConfirmationDialog
      title={t('actions.reviewConsent')}
      message={t('consent.message')}
      cancelLabel={t('consent.decline')}
      onCancel={onDecline}
      confirmButton={{ label: t('consent.accept'), onPress: acceptConsent }}
    >
      <ConsentDetails />
    </ConfirmationDialog>
  );
}
