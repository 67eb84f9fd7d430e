import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/common/dates';
import type { SwapSuggestion } from '../../domain/plan/swapSuggestions';
import { useAllergenGate } from '../../hooks/allergens/useAllergenGate';
import { useRecipeChoices, type RecipeChoiceRequest } from '../../hooks/recipes/useRecipeChoices';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CardSectionList } from '../common/CardSectionList';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { FoodSearchField } from '../food/FoodSearchField';

import { RecipeChoiceRow } from './RecipeChoiceRow';
import { RecipePreview } from './RecipePreview';

interface RecipePickerSheetProps {
  title: string;
  request: RecipeChoiceRequest;
  /** The date whose fast the rows are checked against. */
  date?: LocalDate;
  /** Shown above the recipes. */
  header?: ReactElement;
  /** Called once any allergen warning is confirmed. The caller closes the sheet. */
  onSelect: (choice: SwapSuggestion) => void;
  onClose: () => void;
  /** A nested sheet. */
  children?: ReactNode;
}

export function RecipePickerSheet({
  title,
  request,
  date,
  header,
  onSelect,
  onClose,
  children,
}: RecipePickerSheetProps): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [preview, setPreview] = useState<SwapSuggestion>();
  const sections = useRecipeChoices(request, query);
  const { runAfterAllergenCheck, allergenDialog } = useAllergenGate();
  const closePreview = (): void => setPreview(undefined);

  function openPreview(choice: SwapSuggestion): void {
    Keyboard.dismiss();
    setPreview(choice);
  }

  function selectChoice(choice: SwapSuggestion): unknown {
    return runAfterAllergenCheck([choice.planRecipe.item], () => onSelect(choice));
  }

  return (
    <BottomSheet
      isFullHeight
      title={preview?.planRecipe.recipe.title ?? title}
      onClose={preview ? closePreview : onClose}
      footer={
        preview && (
          <>
            <Button
              fill
              variant="outline"
              label={t('common:actions.back')}
              onPress={closePreview}
            />
            <Button fill label={t('picker.choose')} onPress={() => selectChoice(preview)} />
          </>
        )
      }
    >
      <Column fill aria-hidden={preview !== undefined}>
        <FoodSearchField
          autoFocus={false}
          label={t('picker.search')}
          placeholder={t('picker.search')}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
        <CardSectionList
          sections={sections.map(section => ({
            ...section,
            title: t(`picker.sections.${section.key}`),
          }))}
          getKey={choice => choice.planRecipe.recipe.id}
          header={header}
          renderRow={choice => (
            <RecipeChoiceRow
              choice={choice}
              date={date}
              onPreview={() => openPreview(choice)}
              onSelect={() => selectChoice(choice)}
            />
          )}
          emptyState={
            <EmptyState
              illustration="magnifying-glass-tilted-left"
              title={t('picker.noMatchTitle')}
              message={t('picker.noMatchMessage')}
            />
          }
        />
      </Column>
      {preview && (
        // The list stays mounted underneath, so it keeps its scroll offset.
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <RecipePreview choice={preview} date={date} />
        </View>
      )}
      {allergenDialog}
      {children}
    </BottomSheet>
  );
}
