import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { RouteConfig } from '../routeConfig';

export type SettingsRouteParams = {
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const SETTINGS_ROUTES: RouteConfig[] = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Credits', component: CreditsScreen },
];
