import {
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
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
  const route = useRoute();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    setBlockedAction(data.action);
    // The action can come from a later screen, and the dialog renders only on the focused one.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  function disableGuard(): void {
    isDisabledRef.current = true;
  }

  function discardChanges(action: NavigationAction): void {
    disableGuard();
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    disableGuard,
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
