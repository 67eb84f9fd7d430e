import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CropRect } from '../../domain/analysis/crop';
import { MAX_PHOTO_NOTE_LENGTH } from '../../domain/api/analyseMeal';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { queuePhoto } from '../../store/analysis/photoEntryThunks';
import { useMealSlot } from '../food/useMealSlot';
import { useAppDispatch } from '../useAppStore';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFieldSchemas } from '../useFieldSchemas';
import { useNavigator } from '../useNavigator';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface NoteValues {
  note?: string;
}

export interface PhotoSubmission {
  control: Control<{ note: string }, unknown, NoteValues>;
  isSubmitting: boolean;
  discardDialog: ReactElement | undefined;
  /** Stores the crop as a pending entry and opens AnalysisResult. */
  submitPhoto: (sourceUri: string, cropRect: CropRect) => Promise<void>;
}

export function usePhotoSubmission(target: LogTarget): PhotoSubmission {
  const { t } = useTranslation('analysis');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const [slot] = useMealSlot(target.slot);
  const { buildOptionalTextField } = useFieldSchemas();
  const { control, formState, handleSubmit } = useForm<{ note: string }, unknown, NoteValues>({
    defaultValues: { note: '' },
    resolver: zodResolver(z.object({ note: buildOptionalTextField(MAX_PHOTO_NOTE_LENGTH) })),
  });
  const { discardDialog, disableGuard } = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    // The originals are uncropped and can carry a location, so none outlives the screen.
    return () => {
      photoPicker.deletePickedPhotos().catch(console.error);
    };
  }, [photoPicker]);

  async function storePhoto(
    sourceUri: string,
    cropRect: CropRect,
    { note }: NoteValues,
  ): Promise<void> {
    try {
      const { date } = target;
      const entry = await dispatch(
        queuePhoto({ sourceUri, cropRect, date, slot, photoNote: note }),
      );
      if (entry && navigator.isFocused()) {
        disableGuard();
        navigator.replace('AnalysisResult', { date, entryId: entry.id });
      }
    } catch {
      showToast({ message: t('crop.saveFailed') });
    }
  }

  return {
    control,
    isSubmitting: formState.isSubmitting,
    discardDialog,
    submitPhoto: (sourceUri, cropRect) =>
      handleSubmit(values => storePhoto(sourceUri, cropRect, values))(),
  };
}
