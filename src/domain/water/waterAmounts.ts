import type { UnitSystem } from '../common/units';

interface WaterAmounts {
  quickAmounts: readonly number[];
  commonSizes: readonly number[];
  range: { min: number; max: number };
}

/**
 * Amounts in each system's own volume unit (ml or US fl oz). The imperial quick amounts are whole
 * ounces, so the displayed amounts add up to the displayed total.
 */
export const WATER_AMOUNTS: Record<UnitSystem, WaterAmounts> = {
  metric: {
    quickAmounts: [250, 500],
    commonSizes: [150, 330, 750, 1000],
    range: { min: 10, max: 5000 },
  },
  imperial: { quickAmounts: [8, 16], commonSizes: [6, 12, 20, 32], range: { min: 0.3, max: 170 } },
};
