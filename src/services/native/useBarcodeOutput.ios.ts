import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

/** AVFoundation has no UPC-A type: it reports such a code as an EAN-13 with a leading 0. */
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

export function useBarcodeOutput(onCodeScanned: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      objects
        .filter(isScannedCode)
        .flatMap(({ value }) => value ?? [])
        .forEach(code => onCodeScanned(code)),
  });
}
