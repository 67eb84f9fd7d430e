import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSection } from '../../components/common/CardSectionList';
import { buildDefaultItem } from '../../domain/catalog/catalogItem';
import type { FoodContext } from '../../domain/catalog/food';
import { searchFoods } from '../../domain/catalog/foodSearch';
import { convertItem, excludeFoods, type LoggableFood } from '../../domain/food/loggableFood';
import {
  selectAuthoredFoodSearch,
  selectUserFoodSearch,
} from '../../store/foodLibrary/foodLibrarySelectors';
import { selectStoredRecents } from '../../store/recents/recentsSlice';
import { useAppSelector } from '../useAppStore';

/** Returns the matches among the user's foods, then those in the catalog. */
export function useFoodSearch(query: string, context: FoodContext): CardSection<LoggableFood>[] {
  const { t } = useTranslation('logFood');
  // With later history, a food that was just added would move to another section.
  const [initialRecents] = useState(useAppSelector(selectStoredRecents));
  // Recent foods and favourites have cooked values, which a recipe ingredient must not default to.
  const searchUserFoods = useAppSelector(state =>
    context === 'meal'
      ? selectUserFoodSearch(state, initialRecents)
      : selectAuthoredFoodSearch(state),
  );

  return useMemo(() => {
    if (query.trim() === '') {
      return [];
    }
    const userFoods = searchUserFoods(query);
    const catalogFoods = searchFoods(query, context).map(food =>
      convertItem(buildDefaultItem(food)),
    );
    return [
      { key: 'user', title: t('search.ownFoods'), data: userFoods },
      { key: 'catalog', title: t('search.catalog'), data: excludeFoods(catalogFoods, userFoods) },
    ];
  }, [query, context, searchUserFoods, t]);
}
