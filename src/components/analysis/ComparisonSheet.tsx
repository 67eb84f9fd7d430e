import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import type { Estimate } from '../../domain/analysis/photoEntry';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';

import { EstimateColumn } from './EstimateColumn';

const VISIBLE_COLUMN_COUNT = 2;

interface ComparisonSheetProps {
  estimates: Estimate[];
  selectedId: string;
  onSelect: (estimateId: string) => void;
  onClose: () => void;
}

/** Shows the estimates side by side, scrolled to the newest two. */
export function ComparisonSheet({
  estimates,
  selectedId,
  onSelect,
  onClose,
}: ComparisonSheetProps): ReactElement {
  const { t } = useTranslation('analysis');
  const scrollRef = useRef<ScrollView>(null);
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * SPACING.lg - SPACING.sm;
  const columnWidth = Math.min(contentWidth, (contentWidth / VISIBLE_COLUMN_COUNT) * fontScale);
  return (
    <BottomSheet title={t('result.compare')} onClose={onClose}>
      <AppText tone="textMuted">
        {estimates.length > VISIBLE_COLUMN_COUNT
          ? t('comparison.messageMany', { total: estimates.length })
          : t('comparison.message')}
      </AppText>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={styles.scroll}
        contentContainerStyle={styles.columns}
      >
        {estimates.map(estimate => (
          <EstimateColumn
            key={estimate.id}
            estimate={estimate}
            width={columnWidth}
            isSelected={estimate.id === selectedId}
            onSelect={() => onSelect(estimate.id)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.lg },
  columns: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
