import { useState, type ReactElement } from 'react';

import { RecipeEditor } from '../../components/recipeImport/RecipeEditor';
import { RecipeSourceView } from '../../components/recipeImport/RecipeSourceView';
import { convertToDraft } from '../../domain/recipeImport/recipeDraft';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';
import { selectUserRecipe } from '../../store/recipes/recipesSlice';

export function ImportRecipeScreen(): ReactElement {
  const navigator = useNavigator();
  const { recipeId, ...target } = useRouteParams<'ImportRecipe'>();
  // The value at mount keeps the editor on screen during the transition that follows a deletion.
  const [recipe] = useState(useAppSelector(state => selectUserRecipe(state, recipeId)));
  return recipe ? (
    <RecipeEditor
      initialDraft={convertToDraft(recipe)}
      target={target}
      onClose={() => navigator.goBack()}
    />
  ) : (
    <RecipeSourceView target={target} />
  );
}
