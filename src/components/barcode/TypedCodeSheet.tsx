import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ValidBarcode } from '../../domain/barcode/barcode';
import { useBarcodeField } from '../../hooks/barcode/useBarcodeField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface TypedCodeSheetProps {
  onSubmit: (barcode: ValidBarcode) => void;
  onClose: () => void;
}

export function TypedCodeSheet({ onSubmit, onClose }: TypedCodeSheetProps): ReactElement {
  const { t } = useTranslation('barcode');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ barcode: useBarcodeField() })),
    defaultValues: { barcode: '' },
  });
  const submitCode = useAsyncAction(handleSubmit(({ barcode }) => onSubmit(barcode)));
  return (
    <BottomSheet
      title={t('scanner.typeCode')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill icon="magnify" label={t('field.submit')} onPress={submitCode} />}
    >
      <FormTextField
        control={control}
        name="barcode"
        label={t('field.label')}
        hint={t('field.hint')}
        icon="barcode"
        inputMode="numeric"
        enterKeyHint="search"
        autoComplete="off"
        autoFocus
        onSubmitEditing={submitCode}
      />
    </BottomSheet>
  );
}
