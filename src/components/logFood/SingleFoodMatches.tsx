import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { useFoodSearch } from '../../hooks/food/useFoodSearch';
import { useQuickAddRows } from '../../hooks/logFood/useQuickAddRows';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';

const MAX_MATCH_COUNT = 8;

interface SingleFoodMatchesProps {
  query: string;
  target: Required<LogTarget>;
}

/** The foods whose name matches the whole of a query that was read as a meal. */
export function SingleFoodMatches({ query, target }: SingleFoodMatchesProps): ReactElement | null {
  const { t } = useTranslation('logFood');
  const { renderFood, dialogs } = useQuickAddRows(target);
  const foods = useFoodSearch(query, 'meal').flatMap(section => section.data);
  return foods.length === 0 ? null : (
    <Section title={t('typedMeal.singleFoods')}>
      <ListCard>{foods.slice(0, MAX_MATCH_COUNT).map(renderFood)}</ListCard>
      {dialogs}
    </Section>
  );
}
