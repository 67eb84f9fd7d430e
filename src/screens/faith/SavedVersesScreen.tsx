import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen, SCREEN_SCROLL_PROPS } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { PassageCard } from '../../components/faith/PassageCard';
import { SPACING } from '../../constants/layout';
import { useAppSelector } from '../../hooks/useAppStore';
import { useNavigator } from '../../hooks/useNavigator';
import { selectSavedPassages } from '../../store/faith/faithSlice';

export function SavedVersesScreen(): ReactElement {
  const { t } = useTranslation('faith');
  const navigator = useNavigator();
  const passages = useAppSelector(selectSavedPassages);
  return (
    <Screen header={<ScreenHeader title={t('saved.title')} />}>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        contentContainerStyle={[SCREEN_SCROLL_PROPS.contentContainerStyle, styles.list]}
        data={passages}
        renderItem={({ item }) => <PassageCard passage={item} />}
        ListEmptyComponent={
          <EmptyState
            illustration="bookmark"
            tint="warning"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          >
            <Button
              label={t('saved.readToday')}
              onPress={() => navigator.navigate('DailyVerse', undefined, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
});
