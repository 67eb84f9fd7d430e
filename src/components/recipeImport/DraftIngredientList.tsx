import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { groupBy } from '../../domain/common/arrays';
import { formatIngredientLine, type DraftIngredient } from '../../domain/recipeImport/recipeDraft';
import type { RecipeDraftEditor } from '../../hooks/recipeImport/useRecipeDraft';
import { Banner } from '../common/Banner';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { EditableItemRow } from '../food/EditableItemRow';

import { IngredientPicker } from './IngredientPicker';
import { UnmatchedIngredientRow } from './UnmatchedIngredientRow';

/** The ingredients by status, those that need the user's attention first. */
export function DraftIngredientList({ editor }: { editor: RecipeDraftEditor }): ReactElement {
  const { t } = useTranslation('recipeImport');
  // Without `ingredient`, the picker adds a new one.
  const [picker, setPicker] = useState<{ ingredient?: DraftIngredient }>();
  const groups = groupBy(editor.draft.ingredients, ingredient => ingredient.status);
  const unresolved = groups.get('unresolved');
  const doubtful = groups.get('doubtful');
  const leftOut = groups.get('leftOut');

  function renderRow(ingredient: DraftIngredient, index: number): ReactElement {
    return ingredient.item ? (
      <EditableItemRow
        key={index}
        context="recipe"
        item={ingredient.item}
        amountText={formatIngredientLine(ingredient)}
        onChange={item => editor.setItem(ingredient, item)}
        onRemove={() => editor.removeIngredient(ingredient)}
      />
    ) : (
      <UnmatchedIngredientRow
        key={index}
        ingredient={ingredient}
        onFind={() => setPicker({ ingredient })}
        onLeaveOut={() => editor.leaveOutIngredient(ingredient)}
        onRemove={() => editor.removeIngredient(ingredient)}
      />
    );
  }

  return (
    <>
      {unresolved && (
        <>
          <Banner
            title={t('result.unresolvedTitle', { count: unresolved.length })}
            message={t('result.unresolvedMessage')}
          />
          <ListCard>{unresolved.map(renderRow)}</ListCard>
        </>
      )}
      {doubtful && (
        <Section title={t('result.doubtful')} detail={t('result.doubtfulDetail')}>
          <ListCard>{doubtful.map(renderRow)}</ListCard>
        </Section>
      )}
      <Section title={t('ingredients')} detail={t('result.wholeRecipe')}>
        <ListCard>
          {groups.get('matched')?.map(renderRow)}
          <ListRow
            title={t('result.add')}
            titleTone="action"
            aria-label={t('result.add')}
            leading={<Icon name="plus" tone="action" />}
            onPress={() => setPicker({})}
          />
        </ListCard>
      </Section>
      {leftOut && (
        <Section title={t('result.leftOut')} detail={t('result.leftOutDetail')}>
          <ListCard>{leftOut.map(renderRow)}</ListCard>
        </Section>
      )}
      {picker && (
        <IngredientPicker
          ingredient={picker.ingredient}
          onSelect={item =>
            picker.ingredient ? editor.setItem(picker.ingredient, item) : editor.addItem(item)
          }
          onClose={() => setPicker(undefined)}
        />
      )}
    </>
  );
}
