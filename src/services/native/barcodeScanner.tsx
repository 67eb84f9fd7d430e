import type { BarcodeScanner } from '../barcodeScanner.service';

export function createNativeBarcodeScanner(): BarcodeScanner {
  return {};
}
