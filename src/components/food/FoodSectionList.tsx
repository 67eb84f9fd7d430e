import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { getFoodKey, type LoggableFood } from '../../domain/food/loggableFood';
import { ListCardItem } from '../common/ListCard';
import { SCREEN_SCROLL_PROPS } from '../common/Screen';
import { Section } from '../common/Section';

export interface FoodSection {
  key: string;
  title?: string;
  data: readonly LoggableFood[];
}

export interface FoodSectionListProps {
  /** Sections without foods are omitted. */
  sections: readonly FoodSection[];
  renderFood: (food: LoggableFood) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

export function FoodSectionList({
  sections,
  renderFood,
  header,
  footer,
  emptyState,
}: FoodSectionListProps): ReactElement {
  return (
    <SectionList
      {...SCREEN_SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={getFoodKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spacer}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : (
          <View style={styles.sectionHeader}>
            <Section title={section.title} />
          </View>
        )
      }
      renderSectionFooter={() => <View style={styles.spacer} />}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} itemCount={section.data.length}>
          {renderFood(item)}
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: SPACING.sm },
  spacer: { paddingBottom: SPACING.md },
});
