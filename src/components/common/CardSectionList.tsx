import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';

import { ListCardItem } from './ListCard';
import { SCREEN_SCROLL_PROPS } from './Screen';
import { Section } from './Section';

/** Fills a tall phone, with section headers and footers counted as rows. */
const INITIAL_ROW_COUNT = 16;

export interface CardSection<Item> {
  key: string;
  /** A section without a title has no header. */
  title?: string;
  detail?: string;
  data: readonly Item[];
}

export interface CardSectionListProps<Item> {
  /** Sections without data are omitted. */
  sections: readonly CardSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualised list in which each section looks like a Section around a ListCard. */
export function CardSectionList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
}: CardSectionListProps<Item>): ReactElement {
  return (
    <SectionList
      {...SCREEN_SCROLL_PROPS}
      keyboardDismissMode="on-drag"
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ROW_COUNT}
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={getKey}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spacer}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : (
          <View style={styles.sectionHeader}>
            <Section title={section.title} detail={section.detail} />
          </View>
        )
      }
      renderSectionFooter={() => <View style={styles.spacer} />}
      renderItem={({ item, index, section }) => (
        <ListCardItem index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  spacer: { paddingBottom: SPACING.md },
  sectionHeader: { paddingBottom: SPACING.sm },
});
