import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Size } from '../../domain/analysis/crop';
import { useTheme } from '../../hooks/useTheme';

const GRID_RATIOS = [1 / 3, 2 / 3];

/** Dims `areaSize` outside a centred frame of `frameSize`, and draws a grid inside it. */
export function CropFrame({
  areaSize,
  frameSize,
}: {
  areaSize: Size;
  frameSize: Size;
}): ReactElement {
  const { colors } = useTheme();
  const { width, height } = frameSize;
  const left = (areaSize.width - width) / 2;
  const top = (areaSize.height - height) / 2;
  const areaPath = `M0 0H${areaSize.width}V${areaSize.height}H0Z`;
  const framePath = `M${left} ${top}h${width}v${height}h${-width}Z`;
  const gridPath = GRID_RATIOS.map(
    ratio => `M${left + width * ratio} ${top}v${height}M${left} ${top + height * ratio}h${width}`,
  ).join('');
  return (
    <Svg width={areaSize.width} height={areaSize.height} style={styles.overlay}>
      <Path d={areaPath + framePath} fill={colors.scrim} fillRule="evenodd" />
      <Path d={gridPath} stroke={colors.onFill} strokeOpacity={0.4} />
      <Path d={framePath} fill="none" stroke={colors.onFill} strokeWidth={2} />
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', pointerEvents: 'none' } });
