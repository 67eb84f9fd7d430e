import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseBarcode, type ValidBarcode } from '../../domain/barcode/barcode';

/** Returns the schema of a barcode field, with messages for the user. */
export function useBarcodeField(): z.ZodType<ValidBarcode, string> {
  const { t } = useTranslation('barcode');
  return useMemo(
    () =>
      z.string().transform((text, context) => {
        const result = parseBarcode(text);
        if (result.isValid) {
          return result;
        }
        const message = t(`field.error.${result.error}`, { digitCount: result.digits.length });
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }),
    [t],
  );
}
