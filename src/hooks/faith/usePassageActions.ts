import { useTranslation } from 'react-i18next';

import type { DailyPassage } from '../../domain/faith/dailyVerse';
import { passageRemoved, passageSaved, selectSavedPassageIds } from '../../store/faith/faithSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface PassageActions {
  isSaved: boolean;
  savePassage: () => void;
  removePassage: () => void;
  sharePassage: () => Promise<void>;
}

export function usePassageActions({ id, reference, text }: DailyPassage): PassageActions {
  const { t } = useTranslation('faith');
  const dispatch = useAppDispatch();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const savedIndex = useAppSelector(state => selectSavedPassageIds(state).indexOf(id));
  return {
    isSaved: savedIndex >= 0,
    savePassage() {
      dispatch(passageSaved({ id }));
      showToast({ message: t('verse.savedToast', { reference }) });
    },
    removePassage() {
      dispatch(passageRemoved(id));
      showToast({
        message: t('verse.removedToast', { reference }),
        onUndo: () => dispatch(passageSaved({ id, index: savedIndex })),
      });
    },
    sharePassage: () =>
      sharing.shareText({ title: reference, text: t('verse.shareText', { text, reference }) }),
  };
}
