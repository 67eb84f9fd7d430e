import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../services/services';
import { subscribeToDeviceEvents } from '../store/device/deviceThunks';
import { openRuntime, type AppRuntime } from '../store/runtime';

import type { RestartApp } from './useRestartApp';

export type RuntimeState =
  | { status: 'loading' }
  | { status: 'ready'; runtime: AppRuntime }
  | { status: 'failed'; error: unknown };

async function loadRuntimeState(services: Services): Promise<RuntimeState> {
  try {
    return { status: 'ready', runtime: await openRuntime(services) };
  } catch (error) {
    return { status: 'failed', error };
  }
}

/** Opens the runtime of `services` and connects it to the device's events while mounted. */
export function useRuntime(services: Services): { state: RuntimeState; restartApp: RestartApp } {
  const [state, setState] = useState<RuntimeState>({ status: 'loading' });
  const runtime = state.status === 'ready' ? state.runtime : undefined;

  useEffect(() => {
    void loadRuntimeState(services).then(setState);
  }, [services]);

  useEffect(() => runtime?.store.dispatch(subscribeToDeviceEvents()), [runtime]);

  const restartApp = useCallback<RestartApp>(
    async modifyFiles => {
      setState({ status: 'loading' });
      try {
        await runtime?.close();
        await modifyFiles?.();
      } finally {
        setState(await loadRuntimeState(services));
      }
    },
    [runtime, services],
  );

  return { state, restartApp };
}
