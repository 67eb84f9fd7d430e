import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectAvailableFastKinds } from '../../store/fasts/fastSelectors';
import { endFast, saveFast } from '../../store/fasts/fastThunks';
import { Button } from '../common/Button';
import { ConfirmationDialog } from '../common/ConfirmationDialog';

export function EndFastButton({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation('fasts');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        fill
        variant="outline"
        label={t('detail.end')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={t('endDialog.title')}
          message={t('endDialog.message')}
          cancelLabel={t('endDialog.cancel')}
          onCancel={() => setIsConfirming(false)}
          confirmButton={{ label: t('endDialog.confirm'), onPress: () => dispatch(endFast(fast)) }}
        />
      )}
    </>
  );
}

export function EditFastButton({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation('fasts');
  const navigator = useNavigator();
  return (
    <Button
      fill
      variant="secondary"
      icon="pencil-outline"
      label={t('detail.edit')}
      onPress={() => navigator.navigate('FastEditor', { kind: fast.kind, fastId: fast.id })}
    />
  );
}

export function CompletedFastButtons({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation('fasts');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const canRepeat = useAppSelector(state => selectAvailableFastKinds(state).includes(fast.kind));

  function dismissFast(): void {
    dispatch(saveFast({ ...fast, isDismissed: true }));
    navigator.goBack();
  }

  return (
    <>
      {canRepeat && (
        <Button
          fill
          variant="outline"
          label={t('detail.beginAgain')}
          onPress={() => navigator.replace('FastEditor', { kind: fast.kind })}
        />
      )}
      <Button fill label={t('detail.dismiss')} onPress={dismissFast} />
    </>
  );
}
