import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Fast } from '../../domain/fasts/fast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { useToast } from '../../hooks/useToast';
import { fastRemoved } from '../../store/fasts/fastsSlice';
import { saveFast } from '../../store/fasts/fastThunks';
import { IconButton } from '../common/IconButton';

export function DeleteFastButton({ fast }: { fast: Fast }): ReactElement {
  const { t } = useTranslation('fasts');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();

  function deleteFast(): void {
    navigator.goBack();
    dispatch(fastRemoved(fast.id));
    showToast({ message: t('detail.deleted'), onUndo: () => dispatch(saveFast(fast)) });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="dangerText"
      label={t('detail.delete')}
      onPress={deleteFast}
    />
  );
}
