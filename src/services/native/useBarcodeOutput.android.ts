import type { CameraOutput } from 'react-native-vision-camera';
// Linked on Android only. Evaluating this package on iOS throws.
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A new array on each render would recreate the output and reconfigure the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e'];

export function useBarcodeOutput(onCodeScanned: (code: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      barcodes.flatMap(({ rawValue }) => rawValue ?? []).forEach(code => onCodeScanned(code)),
    // The error concerns one frame; scanning continues with the next.
    onError: error => console.warn(error),
  });
}
