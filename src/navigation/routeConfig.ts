import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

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

/** Android hides a swiped form sheet even when useDiscardGuard keeps its route in the stack. */
export const CAN_PREVENT_SHEET_DISMISSAL = Platform.OS !== 'android';

/** For a sheet that uses useDiscardGuard. */
export const GUARDED_SHEET_OPTIONS: NativeStackNavigationOptions = CAN_PREVENT_SHEET_DISMISSAL
  ? SHEET_OPTIONS
  : { presentation: 'modal', animation: 'slide_from_bottom' };

export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
};
