import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildPriceOverride, type PlanLine } from '../../domain/shopping/planLines';
import type { ShoppingItem } from '../../domain/shopping/shoppingItem';
import { usePriceField } from '../../hooks/shopping/usePriceField';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectProfile } from '../../store/profile/profileSlice';
import {
  itemSaved,
  priceOverrideRemoved,
  priceOverrideSaved,
} from '../../store/shopping/shoppingSlice';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';

interface GrocerySheetProps {
  item: ShoppingItem;
  line: PlanLine;
  onClose: () => void;
}

/** Edits the stock and the price of a line that the plan needs. */
export function GrocerySheet({ item, line, onClose }: GrocerySheetProps): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const dispatch = useAppDispatch();
  const priceField = usePriceField();
  const currency = useAppSelector(state => selectProfile(state).currency);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ price: priceField.schema, isInStock: z.boolean() })),
    defaultValues: { price: priceField.formatPrice(line.price), isInStock: item.isInStock },
  });
  const { value: isInStock, onChange: setIsInStock } = useController({
    control,
    name: 'isInStock',
  }).field;
  const hasQuantity = line.quantity !== '';

  const saveChanges = handleSubmit(({ price }) => {
    if (isInStock !== item.isInStock) {
      dispatch(itemSaved({ ...item, isInStock }));
    }
    if (price === undefined) {
      dispatch(priceOverrideRemoved(line.itemKey));
    } else if (price !== line.price) {
      dispatch(priceOverrideSaved(buildPriceOverride(line, price, currency)));
    }
    onClose();
  });

  return (
    <BottomSheet
      title={item.name}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveChanges} />}
    >
      <ListCard>
        {hasQuantity && <ListRow title={t('item.toBuy')} value={line.quantity} />}
        {line.restockCost !== undefined && (
          <ListRow title={t('item.used')} value={line.usedQuantity} />
        )}
        <SwitchRow
          title={t('item.inStock')}
          subtitle={t('item.inStockHint')}
          isOn={isInStock}
          onChange={setIsInStock}
        />
      </ListCard>
      <FormTextField
        {...priceField.inputProps}
        control={control}
        name="price"
        label={hasQuantity ? t('item.priceFor', { quantity: line.priceQuantity }) : t('item.price')}
        hint={t('item.priceHint')}
      />
    </BottomSheet>
  );
}
