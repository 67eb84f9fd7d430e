import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import {
  isDraftComplete,
  listCheckedItems,
  type RecipeDraft,
} from '../../domain/recipeImport/recipeDraft';
import { useAllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import { useRecipeActions } from '../../hooks/recipeImport/useRecipeActions';
import { useRecipeDraft } from '../../hooks/recipeImport/useRecipeDraft';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { FastConflictNotice } from '../fasts/FastConflictNotice';

import { DraftIngredientList } from './DraftIngredientList';
import { LogServingsSheet } from './LogServingsSheet';
import { RecipeDetailsSheet } from './RecipeDetailsSheet';
import { RecipeMethod } from './RecipeMethod';
import { ServingAssessment } from './ServingAssessment';
import { ServingSummary } from './ServingSummary';

interface RecipeEditorProps {
  initialDraft: RecipeDraft;
  target: LogTarget;
  /** Leaves the screen once the recipe is saved or deleted. */
  onClose: () => void;
}

/** The screen of an analysed or a saved recipe. */
export function RecipeEditor({ initialDraft, target, onClose }: RecipeEditorProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const editor = useRecipeDraft(initialDraft);
  const { draft, updateDetails } = editor;
  const { saveStatus, ...actions } = useRecipeActions(draft, onClose);
  const [openSheet, setOpenSheet] = useState<'details' | 'log'>();
  const checkedItems = useMemo(() => listCheckedItems(draft), [draft]);
  const allergenCheck = useAllergenCheck(checkedItems);
  const isBlocked = allergenCheck.isBlocking || !isDraftComplete(draft);
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={draft.title}
          {...(saveStatus !== 'new' && { dismissal: 'close', onDismiss: onClose })}
          trailing={
            <IconButton
              icon="pencil-outline"
              label={t('details.edit')}
              onPress={() => setOpenSheet('details')}
            />
          }
        />
      }
      footer={
        <>
          <Button
            fill
            variant="secondary"
            icon={saveStatus === 'saved' ? 'check' : undefined}
            label={t(`result.save.${saveStatus}`)}
            disabled={isBlocked || saveStatus === 'saved'}
            onPress={actions.saveRecipe}
          />
          <Button
            fill
            label={t('result.log')}
            disabled={isBlocked}
            onPress={() => setOpenSheet('log')}
          />
        </>
      }
    >
      <AllergenBanner check={allergenCheck} />
      <FastConflictNotice items={checkedItems} date={target.date} />
      <ServingSummary draft={draft} onChangeServings={servings => updateDetails({ servings })} />
      <DraftIngredientList editor={editor} />
      {isDraftComplete(draft) && <ServingAssessment draft={draft} target={target} />}
      <RecipeMethod instructions={draft.instructions} />
      {saveStatus !== 'new' && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('result.delete')}
          onPress={actions.deleteRecipe}
        />
      )}
      {openSheet === 'details' && (
        <RecipeDetailsSheet details={draft} onChange={updateDetails} onClose={closeSheet} />
      )}
      {openSheet === 'log' && (
        <LogServingsSheet
          recipe={draft}
          target={target}
          onLog={actions.logServings}
          onClose={closeSheet}
        />
      )}
      {actions.discardDialog}
    </ScrollScreen>
  );
}
