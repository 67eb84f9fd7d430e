import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogTarget } from '../../domain/diary/entryLocation';
import { useFoodSearch } from '../../hooks/food/useFoodSearch';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../common/Button';
import { NoMatchState } from '../food/NoMatchState';

import { QuickAddList } from './QuickAddList';

interface FoodSearchResultsProps {
  query: string;
  target: Required<LogTarget>;
}

export function FoodSearchResults({ query, target }: FoodSearchResultsProps): ReactElement {
  const { t } = useTranslation('logFood');
  const navigator = useNavigator();
  const sections = useFoodSearch(query, 'meal');
  const manualEntryButton = (
    <Button
      variant="secondary"
      icon="pencil-outline"
      label={t('search.enterManually')}
      onPress={() => navigator.navigate('ManualEntry', { ...target, name: query.trim() })}
    />
  );
  return (
    <QuickAddList
      target={target}
      sections={sections}
      footer={sections.some(section => section.data.length > 0) ? manualEntryButton : undefined}
      emptyState={<NoMatchState>{manualEntryButton}</NoMatchState>}
    />
  );
}
