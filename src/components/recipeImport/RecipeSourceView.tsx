import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { convertToSource, type RecipeSource } from '../../domain/recipeImport/recipeSource';
import { usePasteForm } from '../../hooks/recipeImport/usePasteForm';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';

import { RecipePastePanel } from './RecipePastePanel';
import { RecipeSearchPanel } from './RecipeSearchPanel';

const MODES = ['search', 'paste'] as const;

export function RecipeSourceView({ target }: { target: LogTarget }): ReactElement {
  const { t } = useTranslation(['recipeImport', 'common']);
  const navigator = useNavigator();
  const [mode, setMode] = useState<(typeof MODES)[number]>('search');
  const [query, setQuery] = useState('');

  function showReview(source: RecipeSource): void {
    navigator.navigate('RecipeReview', { target, source });
  }

  const { control, submitForm, discardDialog } = usePasteForm(showReview);
  return (
    <Screen
      header={<ScreenHeader title={t('title')} dismissal="close" />}
      footer={
        mode === 'paste' && (
          <Button fill label={t('common:actions.continue')} onPress={submitForm} />
        )
      }
    >
      <View style={styles.modes}>
        <SegmentedControl
          label={t('modes.label')}
          options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      {mode === 'paste' ? (
        <RecipePastePanel control={control} />
      ) : (
        <RecipeSearchPanel
          query={query}
          onChangeQuery={setQuery}
          onSelectResult={recipe => showReview(convertToSource(recipe))}
          onSelectUserRecipe={({ id }) =>
            navigator.push('ImportRecipe', { ...target, recipeId: id })
          }
          onPaste={() => setMode('paste')}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
