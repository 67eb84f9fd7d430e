import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '../../domain/recipes/recipe';
import { buildRecipeItem } from '../../domain/recipes/recipeItem';
import { useFormatters } from '../../hooks/useFormatters';
import { AllergenLabel } from '../allergens/AllergenLabel';
import { ListRow } from '../common/ListRow';
import { FoodTile } from '../food/FoodTile';

interface RecipeSearchRowProps {
  recipe: Recipe;
  onPress: () => void;
}

export function RecipeSearchRow({ recipe, onPress }: RecipeSearchRowProps): ReactElement {
  const { t } = useTranslation('recipeImport');
  const { formatKcal } = useFormatters();
  const serving = buildRecipeItem(recipe, 1);
  const details = [
    t('servings', { count: recipe.servings }),
    t('kcalEach', { kcal: formatKcal(serving.nutrients.kcal) }),
  ];
  return (
    <ListRow
      hasChevron
      title={recipe.title}
      leading={<FoodTile item={serving} />}
      subtitle={
        <>
          {details.join(' · ')}
          <AllergenLabel items={[serving]} />
        </>
      }
      onPress={onPress}
    />
  );
}
