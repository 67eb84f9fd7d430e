import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';

import { RestartAppContext } from '../../hooks/useRestartApp';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { NewerSchemaError } from '../../storage/fileFormat';

import { LaunchView } from './LaunchView';
import { RecoveryView } from './RecoveryView';

/** Renders `children` once the store has loaded from the files. */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { state, restartApp } = useRuntime(useServices());
  if (state.status === 'loading') {
    return <LaunchView />;
  }
  if (state.status === 'failed') {
    const cause = state.error instanceof NewerSchemaError ? 'newerData' : 'loadFailed';
    return <RecoveryView cause={cause} onRetry={() => restartApp()} />;
  }
  return (
    <RestartAppContext value={restartApp}>
      <Provider store={state.runtime.store}>{children}</Provider>
    </RestartAppContext>
  );
}
