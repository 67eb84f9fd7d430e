import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';

import type { BarcodeScanner, CameraViewProps } from '../../src/services/barcodeScanner.service';

import { Emitter } from './Emitter';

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
  return <scanner.CameraImage />;
}

export class FakeBarcodeScanner implements BarcodeScanner {
  hasCamera = true;
  hasTorch = true;
  isTorchOn = false;
  /** The preview replaces it. This file imports no React Native, because Node tests load it. */
  CameraImage: ComponentType = () => null;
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
