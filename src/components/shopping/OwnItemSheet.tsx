import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AISLES } from '../../data/groceries/grocery';
import {
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_QUANTITY_LENGTH,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem';
import { usePriceField } from '../../hooks/shopping/usePriceField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { useToast } from '../../hooks/useToast';
import { itemRemoved, itemSaved } from '../../store/shopping/shoppingSlice';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ChipField } from '../common/ChipField';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Layout';

interface OwnItemSheetProps {
  /** An item without a name is new. */
  item: ShoppingItem;
  onClose: () => void;
}

export function OwnItemSheet({ item, onClose }: OwnItemSheetProps): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const priceField = usePriceField();
  const { buildTextField, buildOptionalTextField } = useFieldSchemas();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        name: buildTextField(MAX_ITEM_NAME_LENGTH),
        quantity: buildOptionalTextField(MAX_ITEM_QUANTITY_LENGTH),
        estCost: priceField.schema,
        aisle: z.enum(AISLES),
      }),
    ),
    defaultValues: {
      name: item.name,
      quantity: item.quantity,
      estCost: priceField.formatPrice(item.estCost),
      aisle: item.aisle,
    },
  });
  const { value: aisle, onChange: setAisle } = useController({ control, name: 'aisle' }).field;
  const isNew = item.name === '';

  const saveItem = handleSubmit(({ quantity = '', ...values }) => {
    dispatch(itemSaved({ ...item, ...values, quantity }));
    onClose();
  });

  function deleteItem(): void {
    dispatch(itemRemoved(item.id));
    showToast({
      message: t('item.deleted', { name: item.name }),
      onUndo: () => dispatch(itemSaved(item)),
    });
    onClose();
  }

  return (
    <BottomSheet
      title={t(isNew ? 'item.add' : 'item.edit')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveItem} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('item.name')}
        placeholder={t('item.namePlaceholder')}
        autoFocus={isNew}
      />
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="quantity"
          label={t('item.quantity')}
          placeholder={t('common:optional')}
        />
        <FormTextField
          {...priceField.inputProps}
          fill
          control={control}
          name="estCost"
          label={t('item.price')}
        />
      </Row>
      <ChipField
        label={t('item.aisle')}
        options={AISLES.map(value => ({ value, label: t(`aisles.${value}`) }))}
        value={aisle}
        onChange={setAisle}
      />
      {!isNew && <Button variant="dangerText" label={t('item.delete')} onPress={deleteItem} />}
    </BottomSheet>
  );
}
