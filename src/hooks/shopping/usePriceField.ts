import type { z } from 'zod';

import type { TextFieldProps } from '../../components/common/TextField';
import { MINOR_UNITS_PER_MAJOR } from '../../domain/common/units';
import { PRICE_RANGE } from '../../domain/shopping/prices';
import { getNumberFormat } from '../../i18n/intlFormats';
import { selectProfile } from '../../store/profile/profileSlice';
import { useAppSelector } from '../useAppStore';
import { useFieldSchemas } from '../useFieldSchemas';
import { useServices } from '../useServices';

const PRICE_FORMAT_OPTIONS: Intl.NumberFormatOptions = {
  minimumFractionDigits: 2,
  useGrouping: false,
  numberingSystem: 'latn',
};

interface PriceField {
  /** Parses major units to minor units, and empty text to undefined. */
  schema: z.ZodType<number | undefined, string>;
  formatPrice: (minorUnits: number | undefined) => string;
  inputProps: Partial<TextFieldProps>;
}

export function usePriceField(): PriceField {
  const { buildOptionalNumberField } = useFieldSchemas();
  const priceFormat = getNumberFormat(useServices().deviceInfo.getLocale(), PRICE_FORMAT_OPTIONS);
  const currency = useAppSelector(state => selectProfile(state).currency);
  return {
    schema: buildOptionalNumberField({ ...PRICE_RANGE, unit: currency }).transform(price =>
      price === undefined ? undefined : Math.round(price * MINOR_UNITS_PER_MAJOR),
    ),
    formatPrice: minorUnits =>
      minorUnits === undefined ? '' : priceFormat.format(minorUnits / MINOR_UNITS_PER_MAJOR),
    inputProps: { suffix: currency, inputMode: 'decimal', selectTextOnFocus: true },
  };
}
