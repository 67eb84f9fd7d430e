import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FoodContext } from '../../domain/catalog/food';
import type { FoodItem } from '../../domain/food/foodItem';
import { listItemChoices } from '../../domain/food/itemChoices';
import { getFoodKey } from '../../domain/food/loggableFood';
import { useFoodSearch } from '../../hooks/food/useFoodSearch';
import { BottomSheet } from '../common/BottomSheet';
import { CardSectionList } from '../common/CardSectionList';
import { EmptyState } from '../common/EmptyState';

import { FoodRow } from './FoodRow';
import { FoodSearchField } from './FoodSearchField';
import { NoMatchState } from './NoMatchState';

interface FoodPickerSheetProps {
  context: FoodContext;
  initialQuery?: string;
  /** Offers each food at this weight. Absent or 0 offers its usual portion. */
  initialGrams?: number;
  /** The caller closes the sheet. */
  onSelect: (item: FoodItem) => unknown;
  onClose: () => void;
  /** A nested sheet. */
  children?: ReactNode;
}

export function FoodPickerSheet({
  context,
  initialQuery = '',
  initialGrams = 0,
  onSelect,
  onClose,
  children,
}: FoodPickerSheetProps): ReactElement {
  const { t } = useTranslation('logFood');
  const [query, setQuery] = useState(initialQuery);
  const sections = useFoodSearch(query, context);
  return (
    <BottomSheet isFullHeight title={t('picker.title')} onClose={onClose}>
      <FoodSearchField
        label={t('picker.label')}
        placeholder={t('picker.label')}
        enterKeyHint="search"
        selectTextOnFocus
        value={query}
        onChangeText={setQuery}
      />
      <CardSectionList
        sections={sections.map(section => ({
          ...section,
          data: listItemChoices(section.data, initialGrams),
        }))}
        getKey={getFoodKey}
        renderRow={food => {
          const [item] = food.items;
          return <FoodRow food={food} onPress={() => item && onSelect(item)} />;
        }}
        emptyState={
          query.trim() === '' ? (
            <EmptyState
              illustration="basket"
              title={t('picker.promptTitle')}
              message={t('picker.promptMessage')}
            />
          ) : (
            <NoMatchState />
          )
        }
      />
      {children}
    </BottomSheet>
  );
}
