import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../components/common/ConfirmationDialog';

interface DiscardGuard {
  /** Render this element inside the screen. */
  discardDialog: ReactElement | undefined;
  /** Call after a save, before navigating away. */
  disableGuard: () => void;
}

/** Asks for confirmation before a screen with `hasUnsavedChanges` is removed. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
    discardDialog: blockedAction && (
      <ConfirmationDialog
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('discard.cancel')}
        onCancel={() => setBlockedAction(undefined)}
        confirmButton={{
          label: t('discard.confirm'),
          variant: 'danger',
          onPress: () => discardChanges(blockedAction),
        }}
      />
    ),
  };
}
