import type { MacroKey } from '../domain/nutrition/nutrients';

import type { ColorToken } from './themes';

export const MACRO_COLORS: Record<MacroKey, { fill: ColorToken; onSummary: ColorToken }> = {
  proteinG: { fill: 'protein', onSummary: 'onSummaryProtein' },
  carbsG: { fill: 'carbs', onSummary: 'onSummaryCarbs' },
  fatG: { fill: 'fat', onSummary: 'onSummaryFat' },
};
