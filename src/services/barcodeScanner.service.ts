import type { ComponentType } from 'react';

export interface CameraViewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  onStarted: (capabilities: { hasTorch: boolean }) => void;
  /** Called for each frame that shows an EAN or UPC code, so many times for one product. */
  onCodeScanned: (code: string) => void;
  /** Called when the device has no back camera or the camera cannot start. */
  onUnavailable: () => void;
}

export interface BarcodeScanner {
  /** The camera preview, which fills its parent. Mount it only with the camera permission. */
  CameraView: ComponentType<CameraViewProps>;
}
