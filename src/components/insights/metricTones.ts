import { MACRO_COLORS } from '../../constants/macroColors';
import type { ColorToken } from '../../constants/themes';
import type { Metric } from '../../domain/insights/daySummary';

export const METRIC_TONES: Record<Metric, ColorToken> = {
  kcal: 'calories',
  proteinG: MACRO_COLORS.proteinG.fill,
  carbsG: MACRO_COLORS.carbsG.fill,
  fatG: MACRO_COLORS.fatG.fill,
  waterMl: 'water',
  trainingMinutes: 'action',
  sleepMinutes: 'protein',
};
