import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '../domain/common/dates';

import type { BarcodeRouteParams } from './routes/barcodeRoutes';
import type { CoachRouteParams } from './routes/coachRoutes';
import type { DiaryRouteParams } from './routes/diaryRoutes';
import type { FaithRouteParams } from './routes/faithRoutes';
import type { FastRouteParams } from './routes/fastRoutes';
import type { InsightsRouteParams } from './routes/insightsRoutes';
import type { LogFoodRouteParams } from './routes/logFoodRoutes';
import type { PhotoRouteParams } from './routes/photoRoutes';
import type { PlanRouteParams } from './routes/planRoutes';
import type { PremiumRouteParams } from './routes/premiumRoutes';
import type { ProfileRouteParams } from './routes/profileRoutes';
import type { RecipeImportRouteParams } from './routes/recipeImportRoutes';
import type { ReminderRouteParams } from './routes/reminderRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';

export type TabParamList = {
  Home: undefined;
  /** `date` is the viewed date; absent means today. */
  Log: { date?: LocalDate } | undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BarcodeRouteParams &
  CoachRouteParams &
  DiaryRouteParams &
  FaithRouteParams &
  FastRouteParams &
  InsightsRouteParams &
  LogFoodRouteParams &
  PhotoRouteParams &
  PlanRouteParams &
  PremiumRouteParams &
  ProfileRouteParams &
  RecipeImportRouteParams &
  ReminderRouteParams &
  SettingsRouteParams;
