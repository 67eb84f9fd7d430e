import type { ThemeName } from '../domain/profile/profile';

/** Colours that are the same in every theme. */
const SHARED_COLORS = {
  calories: '#43B05C',
  protein: '#a78bfa',
  carbs: '#f59e0b',
  fat: '#2dd4bf',
  water: '#3B82F6',
  brand: '#047857',
  brandDark: '#053b2c',
  onBrand: '#ffffff',
  onBrandMuted: '#dcfce7',
  gold: '#FFCA28',
  onSummary: '#f8fafc',
  onSummaryMuted: '#cbd5e1',
  onSummaryCalories: '#86efac',
  onSummaryProtein: '#c4b5fd',
  onSummaryCarbs: '#fbbf24',
  onSummaryFat: '#5eead4',
  summaryTrack: 'rgba(255, 255, 255, 0.16)',
  dangerFill: '#b91c1c',
  neutralFill: '#475569',
  onFill: '#ffffff',
  viewfinder: '#000000',
  scrim: 'rgba(2, 6, 12, 0.6)',
  shadow: 'rgba(2, 6, 12, 0.25)',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f7faf8',
  bar: '#ffffff',
  card: '#ffffff',
  border: '#e5efe8',
  outline: '#7f8da1',
  track: '#e2e8f0',
  text: '#0f172a',
  textMuted: '#5b6676',
  action: '#047857',
  onAction: '#ffffff',
  actionTint: '#dcfce7',
  summaryCard: '#1e293b',
  summaryTile: '#334155',
  waterText: '#1d4ed8',
  waterTint: '#dbeafe',
  warningText: '#92400e',
  warningTint: '#fef3c7',
  dangerText: '#b91c1c',
  dangerTint: '#fee2e2',
  violetText: '#6d28d9',
  violetTint: '#ede9fe',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#0f172a',
  bar: '#1e293b',
  card: '#1e293b',
  border: '#2b3a50',
  outline: '#7586a0',
  track: '#334155',
  text: '#f1f5f9',
  textMuted: '#a3b0c2',
  action: '#6ed68a',
  onAction: '#052e16',
  actionTint: '#12332a',
  summaryCard: '#1e293b',
  summaryTile: '#334155',
  waterText: '#93c5fd',
  waterTint: '#172c52',
  warningText: '#fcd34d',
  warningTint: '#3a2c10',
  dangerText: '#fca5a5',
  dangerTint: '#401b1f',
  violetText: '#c4b5fd',
  violetTint: '#2c2350',
};

const TRUE_BLACK_COLORS: ThemeColors = {
  ...DARK_COLORS,
  background: '#000000',
  bar: '#000000',
  card: '#101312',
  border: '#232826',
  track: '#262c2a',
  actionTint: '#0b2218',
  summaryCard: '#121820',
  summaryTile: '#1e2733',
};

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

export const THEMES: Record<ThemeName, Theme> = {
  light: { name: 'light', isDark: false, colors: LIGHT_COLORS },
  dark: { name: 'dark', isDark: true, colors: DARK_COLORS },
  true_black: { name: 'true_black', isDark: true, colors: TRUE_BLACK_COLORS },
};

export interface ColorPair {
  background: ColorToken;
  foreground: ColorToken;
}

/** Tinted backgrounds, each with a foreground of AA contrast. */
export const TINTS = {
  action: { background: 'actionTint', foreground: 'action' },
  water: { background: 'waterTint', foreground: 'waterText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  violet: { background: 'violetTint', foreground: 'violetText' },
  neutral: { background: 'track', foreground: 'text' },
} satisfies Record<string, ColorPair>;
export type Tint = keyof typeof TINTS;
