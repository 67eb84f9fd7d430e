import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { Theme } from '../constants/themes';
import { useAppSelector } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { selectOptionalProfile } from '../store/profile/profileSlice';

import { navigationRef } from './navigationRef';
import type { RouteConfig } from './routeConfig';
import type { RootStackParamList } from './routeParams';
import { BARCODE_ROUTES } from './routes/barcodeRoutes';
import { COACH_ROUTES } from './routes/coachRoutes';
import { DIARY_ROUTES } from './routes/diaryRoutes';
import { FAITH_ROUTES } from './routes/faithRoutes';
import { FAST_ROUTES } from './routes/fastRoutes';
import { INSIGHTS_ROUTES } from './routes/insightsRoutes';
import { LOG_FOOD_ROUTES } from './routes/logFoodRoutes';
import { PHOTO_ROUTES } from './routes/photoRoutes';
import { PLAN_ROUTES } from './routes/planRoutes';
import { PREMIUM_ROUTES } from './routes/premiumRoutes';
import { PROFILE_ROUTES } from './routes/profileRoutes';
import { RECIPE_IMPORT_ROUTES } from './routes/recipeImportRoutes';
import { REMINDER_ROUTES } from './routes/reminderRoutes';
import { SETTINGS_ROUTES } from './routes/settingsRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const ONBOARDING_ROUTES: RouteConfig[] = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'Onboarding', component: OnboardingScreen },
];

const MAIN_ROUTES: RouteConfig[] = [
  { name: 'Tabs', component: TabNavigator },
  ...BARCODE_ROUTES,
  ...COACH_ROUTES,
  ...DIARY_ROUTES,
  ...FAITH_ROUTES,
  ...FAST_ROUTES,
  ...INSIGHTS_ROUTES,
  ...LOG_FOOD_ROUTES,
  ...PHOTO_ROUTES,
  ...PLAN_ROUTES,
  ...PREMIUM_ROUTES,
  ...PROFILE_ROUTES,
  ...RECIPE_IMPORT_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
];

function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.bar,
      text: colors.text,
      border: colors.border,
      notification: colors.dangerFill,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const hasProfile = useAppSelector(state => selectOptionalProfile(state) !== null);
  return (
    <NavigationContainer ref={navigationRef} theme={buildNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(hasProfile ? MAIN_ROUTES : ONBOARDING_ROUTES).map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
