import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { RADIUS } from '../constants/layout';

import type { RootStackParamList } from './routeParams';

export interface RouteConfig {
  name: keyof RootStackParamList;
  /** Reads its parameters with useRouteParams. */
  component: ComponentType;
  options?: NativeStackNavigationOptions;
}

/** `formSheet` closes with a downward swipe on both platforms; `modal` does not on Android. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
  sheetCornerRadius: RADIUS.sheet,
};

export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
};
