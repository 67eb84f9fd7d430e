import type { CameraOutput } from 'react-native-vision-camera';

/** Returns the platform's EAN and UPC detector. Metro selects the `.android` or `.ios` file. */
export function useBarcodeOutput(onCodeScanned: (code: string) => void): CameraOutput;
