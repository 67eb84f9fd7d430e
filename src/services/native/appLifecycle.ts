import { AppState } from 'react-native';

import type { AppLifecycle } from '../appLifecycle.service';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
