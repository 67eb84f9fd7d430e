import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';

/** The padding of the screen and of the card, less the frame's negative margin, on both sides. */
const INITIAL_INSET = 2 * (SPACING.lg + SPACING.lg - SPACING.md);

/** Measures the width for a chart, and offsets the padding that the chart adds around its plot. */
export function ChartFrame({ children }: { children: (width: number) => ReactNode }): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width - INITIAL_INSET);
  return (
    <View style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && children(width)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACING.md, marginTop: -SPACING.md, marginBottom: -SPACING.sm },
});
