import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryView } from './components/app/RecoveryView';
import { StoreProvider } from './components/app/StoreProvider';
import { ThemeProvider } from './components/app/ThemeProvider';
import { ToastProvider } from './components/common/ToastProvider';
import { ServicesContext } from './hooks/useServices';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              <ToastProvider>
                <StoreProvider>
                  <ThemeProvider>
                    <ErrorBoundary
                      fallbackRender={({ resetErrorBoundary }) => (
                        <RecoveryView cause="renderFailed" onRetry={resetErrorBoundary} />
                      )}
                    >
                      <RootNavigator />
                    </ErrorBoundary>
                  </ThemeProvider>
                </StoreProvider>
              </ToastProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
