import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  decrementQuantity,
  incrementQuantity,
  type PortionUnit,
} from '../../domain/portion/portionAmount';
import type { PortionEditorState } from '../../hooks/portion/usePortionEditor';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { TextField } from '../common/TextField';

interface AmountFieldProps {
  editor: PortionEditorState;
  autoFocus?: boolean;
}

export function AmountField({ editor, autoFocus }: AmountFieldProps): ReactElement {
  const { t } = useTranslation(['logFood', 'common']);
  const lowerQuantity = decrementQuantity(editor.quantity);

  function getUnitLabel(unit: PortionUnit): string {
    return unit.kind === 'standard' ? t(`portion.units.${unit.label}`) : unit.label;
  }

  return (
    <Column gap="sm">
      <TextField
        label={t('portion.amount')}
        value={editor.text}
        error={editor.error}
        onChangeText={editor.setText}
        inputMode="decimal"
        autoFocus={autoFocus}
        selectTextOnFocus
        trailing={
          <Row>
            <IconButton
              icon="minus"
              tint="action"
              label={t('common:actions.decrease', { label: t('portion.amountName') })}
              disabled={lowerQuantity <= 0}
              onPress={() => editor.setQuantity(lowerQuantity)}
            />
            <IconButton
              icon="plus"
              tint="action"
              label={t('common:actions.increase', { label: t('portion.amountName') })}
              onPress={() => editor.setQuantity(incrementQuantity(editor.quantity))}
            />
          </Row>
        }
      />
      <Row role="radiogroup" aria-label={t('portion.unit')} gap="sm" wrap>
        {editor.units.map(unit => (
          <Chip
            key={unit.label}
            role="radio"
            label={getUnitLabel(unit)}
            isSelected={unit.label === editor.unit.label}
            onPress={() => editor.selectUnit(unit)}
          />
        ))}
      </Row>
    </Column>
  );
}
