import { useEffect, useRef } from 'react';

import { parseBarcode, type ValidBarcode } from '../../domain/barcode/barcode';

/** The time that the user has to move the previous product out of view after scanning resumes. */
export const RESCAN_DELAY_MS = 3000;

/**
 * Returns a handler for the camera's frames. It passes one valid code to `onBarcode` each time that
 * `isScanning` becomes true; `onBarcode` must cause `isScanning` to become false.
 */
export function useScanFilter(
  isScanning: boolean,
  onBarcode: (barcode: ValidBarcode) => void,
): (code: string) => void {
  // Refs, because several frames can arrive before the next render.
  const isAcceptingRef = useRef(false);
  const previousKeyRef = useRef<string>(undefined);

  useEffect(() => {
    if (!isScanning) {
      return undefined;
    }
    isAcceptingRef.current = true;
    const timer = setTimeout(() => {
      previousKeyRef.current = undefined;
    }, RESCAN_DELAY_MS);
    return () => {
      isAcceptingRef.current = false;
      clearTimeout(timer);
    };
  }, [isScanning]);

  return code => {
    const barcode = parseBarcode(code);
    if (isAcceptingRef.current && barcode.isValid && barcode.key !== previousKeyRef.current) {
      isAcceptingRef.current = false;
      previousKeyRef.current = barcode.key;
      onBarcode(barcode);
    }
  };
}
