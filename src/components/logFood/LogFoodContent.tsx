import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { LogTarget } from '../../domain/diary/entryLocation';
import type { AllergenCheck } from '../../hooks/allergens/useAllergenCheck';
import type { TypedMeal } from '../../hooks/logFood/useTypedMeal';
import { Column } from '../common/Layout';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';

import { FoodBrowser } from './FoodBrowser';
import { FoodSearchResults } from './FoodSearchResults';
import { SingleFoodMatches } from './SingleFoodMatches';
import { TypedMealPreview } from './TypedMealPreview';

interface LogFoodContentProps {
  meal: TypedMeal;
  target: Required<LogTarget>;
  allergenCheck: AllergenCheck;
}

/** Shows the typed meal, the search results or the user's lists, according to the query. */
export function LogFoodContent({ meal, target, allergenCheck }: LogFoodContentProps): ReactElement {
  if (meal.parts.length > 0) {
    return (
      <ScrollView {...SCREEN_SCROLL_PROPS} keyboardDismissMode="on-drag">
        <Column gap="md">
          <TypedMealPreview meal={meal} date={target.date} allergenCheck={allergenCheck} />
          {!meal.isCaloriesOnly && <SingleFoodMatches query={meal.query} target={target} />}
        </Column>
      </ScrollView>
    );
  }
  const isSearch = meal.query.trim() !== '' && meal.error === undefined;
  return isSearch ? (
    <FoodSearchResults query={meal.query} target={target} />
  ) : (
    <FoodBrowser target={target} />
  );
}
