import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { IllustrationName } from '../../data/illustrationNames';
import type { LogTarget } from '../../domain/diary/entryLocation';
import { useRecentSections } from '../../hooks/logFood/useRecentSections';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import {
  selectFavourites,
  selectLoggableCustomFoods,
  selectLoggableRecipes,
} from '../../store/foodLibrary/foodLibrarySelectors';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { SegmentedControl } from '../common/SegmentedControl';

import { LogMethodButtons } from './LogMethodButtons';
import { QuickAddList } from './QuickAddList';

const LIST_NAMES = ['recent', 'favourites', 'customFoods', 'recipes'] as const;
type ListName = (typeof LIST_NAMES)[number];

const FOOD_SELECTORS = {
  favourites: selectFavourites,
  customFoods: selectLoggableCustomFoods,
  recipes: selectLoggableRecipes,
};

const CREATION_ROUTES = { customFoods: 'ManualEntry', recipes: 'ImportRecipe' } as const;

const EMPTY_ILLUSTRATIONS: Record<ListName, IllustrationName> = {
  recent: 'fork-and-knife-with-plate',
  favourites: 'star',
  customFoods: 'memo',
  recipes: 'pot-of-food',
};

/** The content of the Log food sheet while its field is empty. */
export function FoodBrowser({ target }: { target: Required<LogTarget> }): ReactElement {
  const { t } = useTranslation('logFood');
  const navigator = useNavigator();
  const [listName, setListName] = useState<ListName>('recent');
  const recentSections = useRecentSections(target);
  const foods = useAppSelector(state =>
    listName === 'recent' ? undefined : FOOD_SELECTORS[listName](state),
  );
  return (
    <QuickAddList
      target={target}
      sections={foods ? [{ key: listName, data: foods }] : recentSections}
      header={
        <Column gap="md">
          <LogMethodButtons target={target} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.tabScroller}
            contentContainerStyle={styles.tabs}
          >
            <SegmentedControl
              label={t('lists.label')}
              options={LIST_NAMES.map(value => ({ value, label: t(`lists.${value}`) }))}
              value={listName}
              onChange={setListName}
            />
          </ScrollView>
        </Column>
      }
      emptyState={
        <Card>
          <EmptyState
            illustration={EMPTY_ILLUSTRATIONS[listName]}
            title={t(`empty.${listName}.title`)}
            message={t(`empty.${listName}.message`)}
          >
            {(listName === 'customFoods' || listName === 'recipes') && (
              <Button
                variant="secondary"
                label={t(`empty.${listName}.action`)}
                onPress={() => navigator.navigate(CREATION_ROUTES[listName], target)}
              />
            )}
          </EmptyState>
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  tabScroller: { marginHorizontal: -SPACING.lg },
  tabs: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: SPACING.lg },
});
