import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasEditedItems } from '../../domain/analysis/photoEntry';
import type { FoodEntry } from '../../domain/diary/foodEntry';
import { useAllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import { useEntryForm } from '../../hooks/diary/useEntryForm';
import { AllergenBanner } from '../allergens/AllergenBanner';
import { ConfidenceBadge } from '../analysis/ConfidenceBadge';
import { MealAssessment } from '../analysis/MealAssessment';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { FastConflictNotice } from '../fasts/FastConflictNotice';
import { EditableItemList } from '../food/EditableItemList';
import { EntryThumbnail } from '../nutrition/EntryThumbnail';
import { MealSummaryCard } from '../nutrition/MealSummaryCard';
import { NutrientSection } from '../nutrition/NutrientSection';

import { EntryLocationSection } from './EntryLocationSection';
import { EntryPhotoCard } from './EntryPhotoCard';

export function EntryEditor({ entry }: { entry: FoodEntry }): ReactElement {
  const { t } = useTranslation('diary');
  const { draft, editDraft, control, hasChanges, saveEntry, deleteEntry, discardDialog } =
    useEntryForm(entry);
  const { items, date, slot } = draft;
  const allergenCheck = useAllergenCheck(items);
  const isAnalysed = entry.analysisVersions.length > 0;
  const hasItemChanges = items !== entry.items;
  const canSave = hasChanges && !(hasItemChanges && allergenCheck.isBlocking);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('entry.title')}
          trailing={
            <IconButton
              icon="trash-can-outline"
              tone="dangerText"
              label={t('entry.delete')}
              onPress={deleteEntry}
            />
          }
        />
      }
      footer={<Button fill label={t('entry.save')} disabled={!canSave} onPress={saveEntry} />}
    >
      <AllergenBanner check={allergenCheck} isReadOnly={!hasItemChanges} />
      <FastConflictNotice items={items} date={date} />
      <MealSummaryCard
        nutrients={draft.totals}
        leading={<EntryThumbnail entry={draft} size={72} />}
      >
        {isAnalysed && (
          <ConfidenceBadge confidence={entry.confidence} isEdited={hasEditedItems(draft)} />
        )}
      </MealSummaryCard>
      <FormTextField control={control} name="name" label={t('entry.name')} returnKeyType="done" />
      <Section title={t('entry.items')}>
        <EditableItemList
          items={items}
          context="meal"
          date={date}
          replacedNutrients={date === entry.date ? entry.totals : undefined}
          onChange={newItems => editDraft({ items: newItems })}
        />
      </Section>
      <EntryLocationSection entry={draft} onEdit={editDraft} />
      {isAnalysed && entry.photoUri !== undefined && (
        <EntryPhotoCard
          photoUri={entry.photoUri}
          hasUnsavedChanges={hasChanges}
          reference={{ date: entry.date, entryId: entry.id }}
        />
      )}
      <MealAssessment items={items} date={date} slot={slot} entryId={entry.id} />
      <NutrientSection items={items} />
      {discardDialog}
    </ScrollScreen>
  );
}
