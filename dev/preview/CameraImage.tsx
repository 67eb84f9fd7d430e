import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rect, Svg, Text } from 'react-native-svg';

/** The 95 modules of a UPC-A symbol; 1 is a bar. */
const BAR_MODULES =
  '10100011010111101010111100011010001101000110101010110110011101001100110101110010011101101100101';

/** Draws a carton with a barcode in place of the camera image. */
export function CameraImage(): ReactElement {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      viewBox="-90 -200 180 400"
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
    >
      <Rect x={-90} y={-200} width={180} height={400} fill="#57534e" />
      <Rect x={-76} y={-100} width={152} height={200} rx={8} fill="#c8955c" />
      <Rect x={-56} y={-30} width={112} height={60} rx={3} fill="#ffffff" />
      {[...BAR_MODULES.matchAll(/1+/g)].map(bar => (
        <Rect key={bar.index} x={bar.index - 47.5} y={-23} width={bar[0].length} height={38} />
      ))}
      <Text y={24} fontSize={7} fontFamily="monospace" textAnchor="middle">
        Simulated camera
      </Text>
    </Svg>
  );
}
