import { SAMPLE_RECORDS, UNKNOWN_BARCODE } from '../../sampleData/sampleProducts';
import type { BrowserServices } from '../browserServices';
import { CameraImage } from '../CameraImage';

import type { DevControl } from './devControl';

export function createBarcodeControls({ barcodeScanner }: BrowserServices): DevControl[] {
  barcodeScanner.CameraImage = CameraImage;
  const buildScanOption = (code: string) => () => barcodeScanner.scanCode(code);
  return [
    {
      label: 'Show to the scanner',
      options: {
        'Peanut butter': buildScanOption(SAMPLE_RECORDS.peanutButter.code),
        Yogurt: buildScanOption(SAMPLE_RECORDS.yogurt.code),
        'Ready meal': buildScanOption(SAMPLE_RECORDS.readyMeal.code),
        'Tonic water': buildScanOption(SAMPLE_RECORDS.tonicWater.code),
        'Sparse label': buildScanOption(SAMPLE_RECORDS.sparseLabel.code),
        'Water bottle': buildScanOption(SAMPLE_RECORDS.waterMultipack.code),
        'Water jug': buildScanOption(SAMPLE_RECORDS.waterJug.code),
        'Water, no size': buildScanOption(SAMPLE_RECORDS.waterOfUnknownSize.code),
        Unknown: buildScanOption(UNKNOWN_BARCODE),
      },
    },
    {
      label: 'Scanner camera',
      options: {
        Present: () => (barcodeScanner.hasCamera = true),
        Missing: () => (barcodeScanner.hasCamera = false),
      },
    },
  ];
}
