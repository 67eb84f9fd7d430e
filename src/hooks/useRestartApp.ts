import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/**
 * Closes the store, runs `modifyFiles` while nothing else writes, and loads the app again.
 * The app also reloads when `modifyFiles` rejects; the returned promise then rejects.
 */
export type RestartApp = (modifyFiles?: () => Promise<void>) => Promise<void>;

export const RestartAppContext = createContext<RestartApp | undefined>(undefined);

export function useRestartApp(): RestartApp {
  return useRequiredContext(RestartAppContext, 'RestartAppContext');
}
