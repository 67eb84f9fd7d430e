import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  applyEntryEdits,
  MAX_ENTRY_NAME_LENGTH,
  type EntryEdits,
} from '../../domain/diary/entryEdits';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { updateFoodEntry } from '../../store/diary/entryThunks';
import { useAppDispatch } from '../useAppStore';
import { useDiaryDates } from '../useDiaryDates';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFieldSchemas } from '../useFieldSchemas';
import { useNavigator } from '../useNavigator';
import { useToast } from '../useToast';

import { useDeleteRecord } from './useDeleteRecord';
import { useTargetLabel } from './useTargetLabel';

interface EntryForm {
  /** The entry with the unsaved edits applied. */
  draft: FoodEntry;
  editDraft: (edits: EntryEdits) => void;
  control: Control<{ name: string }>;
  hasChanges: boolean;
  saveEntry: () => Promise<void>;
  deleteEntry: () => Promise<void>;
  discardDialog: ReactNode;
}

export function useEntryForm(entry: FoodEntry): EntryForm {
  const { t } = useTranslation('diary');
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const { showToast } = useToast();
  const { buildTextField } = useFieldSchemas();
  const formatTarget = useTargetLabel();
  const deleteRecord = useDeleteRecord();
  const [edits, setEdits] = useState<EntryEdits>({});
  const editedEntry = useMemo(() => applyEntryEdits(entry, edits), [entry, edits]);
  // The assessment and the portion preview read the other entries of the chosen date.
  useDiaryDates(useMemo(() => [editedEntry.date], [editedEntry.date]));

  // A name that lists many items can exceed the limit for a typed name.
  const maxNameLength = Math.max(MAX_ENTRY_NAME_LENGTH, editedEntry.name.length);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: buildTextField(maxNameLength) })),
    values: { name: editedEntry.name },
    resetOptions: { keepDirtyValues: true },
  });
  const nameText = useWatch({ control, name: 'name' });
  const draft = { ...editedEntry, name: nameText.trim() || editedEntry.name };
  const isMoved = draft.date !== entry.date || draft.slot !== entry.slot;
  const hasChanges = isMoved || nameText !== entry.name || draft.items !== entry.items;
  const { discardDialog, disableGuard } = useDiscardGuard(hasChanges);

  function closeScreen(): void {
    disableGuard();
    navigator.goBack();
  }

  async function saveDraft(): Promise<void> {
    closeScreen();
    if (await dispatch(updateFoodEntry(entry.date, draft))) {
      showToast({
        message: isMoved
          ? t('entry.moved', { destination: formatTarget(draft) })
          : t('entry.saved'),
        onUndo: () => dispatch(updateFoodEntry(draft.date, entry)),
      });
    } else {
      showToast({ message: t('entry.moveFailed') });
    }
  }

  return {
    draft,
    editDraft: newEdits => setEdits(previousEdits => ({ ...previousEdits, ...newEdits })),
    control,
    hasChanges,
    saveEntry: handleSubmit(saveDraft),
    deleteEntry() {
      closeScreen();
      return deleteRecord({ collection: 'foods', record: entry }, entry.name);
    },
    discardDialog,
  };
}
