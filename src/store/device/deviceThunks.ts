import { millisecondsInMinute } from 'date-fns/constants';

import type { AppThunk } from '../storeTypes';

import { appForegrounded, clockTicked, networkChanged } from './deviceSlice';

/** Dispatches clock, network and foreground events until the returned function is called. */
export function subscribeToDeviceEvents(): AppThunk<() => void> {
  return (dispatch, _getState, { services: { appLifecycle, clock, network } }) => {
    let tickTimer: ReturnType<typeof setTimeout> | undefined;

    function tickClock(): void {
      const nowMs = clock.getNow().getTime();
      clearTimeout(tickTimer);
      tickTimer = setTimeout(handleTimer, millisecondsInMinute - (nowMs % millisecondsInMinute));
      dispatch(clockTicked(nowMs));
    }

    // A tick in the background would count a day on which the app was not opened.
    function handleTimer(): void {
      if (appLifecycle.isForeground()) {
        tickClock();
      }
    }

    function handleForeground(): void {
      tickClock();
      dispatch(appForegrounded());
    }

    const unsubscribeFromForeground = appLifecycle.subscribeToForeground(handleForeground);
    const unsubscribeFromNetwork = network.subscribeToStatus(isOnline =>
      dispatch(networkChanged(isOnline)),
    );
    if (appLifecycle.isForeground()) {
      handleForeground();
    }

    return () => {
      clearTimeout(tickTimer);
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    };
  };
}
