import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_NOTE_LENGTH, type PlannedMeal } from '../../domain/plan/plannedMeal';
import { useChangeToast } from '../../hooks/plan/useChangeToast';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFieldSchemas } from '../../hooks/useFieldSchemas';
import { saveMeals } from '../../store/plan/planThunks';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface NoteSheetProps {
  /** May be a new meal. Without a recipe, its note is required. */
  meal: PlannedMeal;
  onSaved: () => void;
  onClose: () => void;
}

export function NoteSheet({ meal, onSaved, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const dispatch = useAppDispatch();
  const showChangeToast = useChangeToast();
  const { buildTextField, buildOptionalTextField } = useFieldSchemas();
  const buildNoteField = meal.recipeId === undefined ? buildTextField : buildOptionalTextField;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ note: buildNoteField(MAX_NOTE_LENGTH) })),
    defaultValues: { note: meal.note ?? '' },
  });

  const saveNote = handleSubmit(({ note }) => {
    showChangeToast(dispatch(saveMeals([{ ...meal, note }])), t('note.saved'));
    onSaved();
  });

  return (
    <BottomSheet
      title={t('note.title')}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button fill label={t('common:actions.save')} onPress={saveNote} />}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        multiline
        autoFocus
      />
    </BottomSheet>
  );
}
