import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { MAX_RECIPE_QUERY_LENGTH } from '../../domain/api/searchRecipes';
import type { Recipe } from '../../domain/recipes/recipe';
import { useRecipeSearch } from '../../hooks/recipeImport/useRecipeSearch';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUserRecipes } from '../../store/recipes/recipesSlice';
import { ListCardItem } from '../common/ListCard';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';
import { Section } from '../common/Section';
import { FoodSearchField } from '../food/FoodSearchField';

import { RecipeSearchRow } from './RecipeSearchRow';
import { RecipeSearchState } from './RecipeSearchState';

interface RecipeSearchPanelProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onSelectResult: (recipe: Recipe) => void;
  onSelectUserRecipe: (recipe: Recipe) => void;
  onPaste: () => void;
}

/** Lists the library recipes that match `query`, or the user's own recipes while it is empty. */
export function RecipeSearchPanel({
  query,
  onChangeQuery,
  onSelectResult,
  onSelectUserRecipe,
  onPaste,
}: RecipeSearchPanelProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const userRecipes = useAppSelector(selectUserRecipes);
  const search = useRecipeSearch(query.trim());
  const showsUserRecipes = search.status === 'idle' && userRecipes.length > 0;
  const recipes = showsUserRecipes ? userRecipes : search.recipes;
  const selectRecipe = showsUserRecipes ? onSelectUserRecipe : onSelectResult;
  return (
    <>
      <FoodSearchField
        autoFocus={false}
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        enterKeyHint="search"
        maxLength={MAX_RECIPE_QUERY_LENGTH}
        value={query}
        onChangeText={onChangeQuery}
      />
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        data={recipes}
        ListHeaderComponent={showsUserRecipes ? <Section title={t('search.yourRecipes')} /> : null}
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={<RecipeSearchState search={search} onPaste={onPaste} />}
        renderItem={({ item: recipe, index }) => (
          <ListCardItem index={index} itemCount={recipes.length}>
            <RecipeSearchRow recipe={recipe} onPress={() => selectRecipe(recipe)} />
          </ListCardItem>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: SPACING.sm } });
