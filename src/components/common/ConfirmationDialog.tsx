import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  children?: ReactNode;
}

/** A question in a BottomSheet, open while mounted. */
export function ConfirmationDialog({
  title,
  message,
  confirmButton,
  cancelLabel,
  onCancel,
  children,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onCancel}
          />
          <Button fill {...confirmButton} />
        </>
      }
    >
      <AppText tone="textMuted">{message}</AppText>
      {children}
    </BottomSheet>
  );
}
