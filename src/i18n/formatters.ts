import { minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { LocalDate } from '../domain/common/dates';
import {
  convertFromKg,
  convertFromMl,
  convertToFeetAndInches,
  MINOR_UNITS_PER_MAJOR,
  type UnitSystem,
} from '../domain/common/units';
import { getNutrientUnit, type NutrientKey } from '../domain/nutrition/nutrients';
import type { Currency } from '../domain/profile/profile';

import { getDateTimeFormat, getNumberFormat } from './intlFormats';

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthNarrow: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

/** Nutrient amounts below this value keep one decimal. */
const SMALL_AMOUNT_LIMIT = 10;

export interface Formatters {
  /** "1,240"; `decimalCount` is the maximum number of decimals and defaults to 0. */
  formatNumber: (value: number, decimalCount?: number) => string;
  /** The initial text of a numeric field: no digit groups, at most two decimals by default. */
  formatInputNumber: (value: number | undefined, decimalCount?: number) => string;
  formatPercent: (ratio: number) => string;
  formatKcal: (kcal: number) => string;
  formatGrams: (grams: number) => string;
  /** The amount with the unit of `key`, or "Unknown". */
  formatNutrient: (key: NutrientKey, amount: number | undefined) => string;
  formatVolume: (volumeMl: number) => string;
  formatBodyWeight: (weightKg: number) => string;
  formatHeight: (heightCm: number) => string;
  formatDuration: (minutes: number) => string;
  /** `decimalCount` defaults to 2. */
  formatMoney: (minorUnits: number, decimalCount?: number) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatTime: (hour: number, minute: number) => string;
}

export interface FormatterOptions {
  t: TFunction;
  locale: string;
  units: UnitSystem;
  currency: Currency;
}

export function createFormatters({ t, locale, units, currency }: FormatterOptions): Formatters {
  function formatNumber(value: number, decimalCount = 0): string {
    return getNumberFormat(locale, { maximumFractionDigits: decimalCount }).format(value);
  }

  function formatAmount(amount: number): string {
    return formatNumber(amount, amount < SMALL_AMOUNT_LIMIT ? 1 : 0);
  }

  // UTC keeps a cached formatter correct after the device changes its time zone.
  function formatUtcInstant(instant: Date | number, options: Intl.DateTimeFormatOptions): string {
    return getDateTimeFormat(locale, { ...options, timeZone: 'UTC' }).format(instant);
  }

  return {
    formatNumber,
    formatInputNumber: (value, decimalCount = 2) =>
      value === undefined
        ? ''
        : getNumberFormat(locale, {
            maximumFractionDigits: decimalCount,
            useGrouping: false,
            numberingSystem: 'latn',
          }).format(value),
    formatPercent: ratio => getNumberFormat(locale, { style: 'percent' }).format(ratio),
    formatKcal: kcal => t('amounts.kcal', { amount: formatNumber(kcal) }),
    formatGrams: grams => t('amounts.g', { amount: formatAmount(grams) }),
    formatNutrient: (key, amount) =>
      amount === undefined
        ? t('unknown')
        : t(`amounts.${getNutrientUnit(key)}`, { amount: formatAmount(amount) }),
    formatVolume: volumeMl =>
      t(`amounts.volume.${units}`, { amount: formatNumber(convertFromMl(volumeMl, units)) }),
    formatBodyWeight: weightKg =>
      t(`amounts.bodyWeight.${units}`, { amount: formatNumber(convertFromKg(weightKg, units), 1) }),
    formatHeight: heightCm =>
      units === 'imperial'
        ? t('amounts.feetAndInches', { ...convertToFeetAndInches(heightCm) })
        : t('amounts.cm', { amount: formatNumber(heightCm) }),
    formatDuration(totalMinutes) {
      const roundedMinutes = Math.round(totalMinutes);
      const hours = Math.floor(roundedMinutes / minutesInHour);
      const minutes = roundedMinutes % minutesInHour;
      if (hours === 0) {
        return t('amounts.minutes', { minutes });
      }
      return minutes === 0
        ? t('amounts.hours', { hours })
        : t('amounts.hoursAndMinutes', { hours, minutes });
    },
    formatMoney: (minorUnits, decimalCount = 2) =>
      getNumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimalCount,
        maximumFractionDigits: decimalCount,
      }).format(minorUnits / MINOR_UNITS_PER_MAJOR),
    formatDate: (date, style) => formatUtcInstant(new Date(date), DATE_STYLES[style]),
    formatTime: (hour, minute) =>
      formatUtcInstant(new Date(0).setUTCHours(hour, minute), {
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
