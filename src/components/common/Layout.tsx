import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingToken } from '../../constants/layout';

export interface LayoutProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column {...layoutProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
