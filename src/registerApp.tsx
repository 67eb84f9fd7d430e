import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import appConfig from '../app.json';

import { App } from './App';
import type { Services } from './services/services';
import { registerNotificationActions } from './store/reminders/notificationActions';

/** Registers the root component and the handlers that also run without a UI. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }

  registerNotificationActions(services);
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
