import type { ReactElement } from 'react';

import { RecipeEditor } from '../../components/recipeImport/RecipeEditor';
import { useNavigator, useRouteParams } from '../../hooks/useNavigator';

export function RecipeResultScreen(): ReactElement {
  const navigator = useNavigator();
  const { draft, target } = useRouteParams<'RecipeResult'>();
  return <RecipeEditor initialDraft={draft} target={target} onClose={() => navigator.popToTop()} />;
}
