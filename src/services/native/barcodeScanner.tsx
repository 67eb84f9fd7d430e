import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { BarcodeScanner, CameraViewProps } from '../barcodeScanner.service';

import { useBarcodeOutput } from './useBarcodeOutput';

function CameraView({
  isActive,
  isTorchOn,
  onStarted,
  onCodeScanned,
  onUnavailable,
}: CameraViewProps): ReactElement {
  const barcodeOutput = useBarcodeOutput(onCodeScanned);
  const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
  const [isRunning, setIsRunning] = useState(false);
  const hasStartedRef = useRef(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleStart(): void {
    hasStartedRef.current = true;
    setIsRunning(true);
    onStarted({ hasTorch });
  }

  // After the start, the library also reports each cancelled torch request through this callback.
  function handleError(error: Error): void {
    console.warn(error);
    if (!hasStartedRef.current) {
      onUnavailable();
    }
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // useCameraDevice cannot distinguish loading from absence. A position reports absence to onError.
      device="back"
      outputs={[barcodeOutput]}
      isActive={isActive}
      // CameraX rejects a torch request while the camera is closed or has no torch.
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStart}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}

export function createNativeBarcodeScanner(): BarcodeScanner {
  return { CameraView };
}
