import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodItem } from '../../domain/food/foodItem';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';

import { PortionEditor, type PortionEditorProps } from './PortionEditor';

interface PortionSheetProps extends Omit<PortionEditorProps, 'onChange'> {
  confirmLabel: string;
  /** Receives `item` itself when the amount was not edited. The caller closes the sheet. */
  onConfirm: (item: FoodItem) => unknown;
  onClose: () => void;
  onReplace?: () => unknown;
  onRemove?: () => unknown;
  /** A nested sheet. */
  children?: ReactNode;
}

export function PortionSheet({
  confirmLabel,
  onConfirm,
  onClose,
  onReplace,
  onRemove,
  children,
  ...editorProps
}: PortionSheetProps): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const [item, setItem] = useState<FoodItem | undefined>(editorProps.item);
  return (
    <BottomSheet
      title={editorProps.item.name}
      onClose={onClose}
      footer={
        <Button
          fill
          label={confirmLabel}
          disabled={!item}
          onPress={() => item && onConfirm(item)}
        />
      }
    >
      <PortionEditor {...editorProps} onChange={setItem} />
      {(onReplace ?? onRemove) && (
        <Row gap="sm" wrap>
          {onReplace && (
            <Button
              fill
              size="small"
              variant="text"
              icon="swap-horizontal"
              label={t('items.replace')}
              onPress={onReplace}
            />
          )}
          {onRemove && (
            <Button
              fill
              size="small"
              variant="dangerText"
              icon="trash-can-outline"
              label={t('common:actions.remove')}
              onPress={onRemove}
            />
          )}
        </Row>
      )}
      {children}
    </BottomSheet>
  );
}
