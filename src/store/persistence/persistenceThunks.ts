import type { AppThunk } from '../storeTypes';

/** Attempts every outstanding write and resolves to whether all state is on disk. */
export function flushStateToDisk(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { flushWrites }) => flushWrites();
}
