import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';

const CORNER_SIZE = 32;
const CORNER_WIDTH = 4;

/** The clear area of the viewfinder, with a bracket at each corner and a scrim on each side. */
export function ScanFrame(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.scrim} />
      <View style={styles.frame}>
        <View style={[styles.corner, styles.top, styles.left]} />
        <View style={[styles.corner, styles.top, styles.right]} />
        <View style={[styles.corner, styles.bottom, styles.left]} />
        <View style={[styles.corner, styles.bottom, styles.right]} />
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', zIndex: 1, pointerEvents: 'none' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { width: '78%', aspectRatio: 1.7, zIndex: 1 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderRadius: CORNER_WIDTH / 2,
    borderColor: colors.onSummaryCalories,
  },
  top: { top: -CORNER_WIDTH, borderTopWidth: CORNER_WIDTH },
  bottom: { bottom: -CORNER_WIDTH, borderBottomWidth: CORNER_WIDTH },
  left: { left: -CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  right: { right: -CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
}));
