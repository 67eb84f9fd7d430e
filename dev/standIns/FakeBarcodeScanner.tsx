import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Rect, Svg, Text } from 'react-native-svg';

import type { BarcodeScanner, CameraViewProps } from '../../src/services/barcodeScanner.service';

import { Emitter } from './Emitter';

/** The 95 modules of a UPC-A symbol; 1 is a bar. */
const BAR_MODULES =
  '10100011010111101010111100011010001101000110101010110110011101001100110101110010011101101100101';

/** Draws a carton with a barcode in place of the camera image. */
function CameraImage(): ReactElement {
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

function FakeCameraView({
  scanner,
  isActive,
  isTorchOn,
  onStarted,
  onCodeScanned,
  onUnavailable,
}: CameraViewProps & { scanner: FakeBarcodeScanner }): ReactElement {
  const startCamera = useEffectEvent(() =>
    scanner.hasCamera ? onStarted({ hasTorch: scanner.hasTorch }) : onUnavailable(),
  );
  useEffect(() => startCamera(), []);
  useEffect(() => scanner.setTorch(isActive && isTorchOn), [scanner, isActive, isTorchOn]);
  useEffect(
    () => (isActive ? scanner.subscribeToCodes(onCodeScanned) : undefined),
    [scanner, isActive, onCodeScanned],
  );
  return <CameraImage />;
}

export class FakeBarcodeScanner implements BarcodeScanner {
  hasCamera = true;
  hasTorch = true;
  isTorchOn = false;
  private readonly emitter = new Emitter<string>();

  CameraView = (props: CameraViewProps): ReactElement => (
    <FakeCameraView {...props} scanner={this} />
  );
  subscribeToCodes = this.emitter.subscribe;

  setTorch(isTorchOn: boolean): void {
    this.isTorchOn = isTorchOn;
  }

  /** Reports one frame that shows `code`. Has no effect unless a CameraView is active. */
  scanCode(code: string): void {
    this.emitter.emit(code);
  }
}
