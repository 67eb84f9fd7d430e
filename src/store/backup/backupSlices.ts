import { PERSISTED_SLICE_NAMES } from '../rootReducer';

/** The entitlement belongs to the device's store account, so a backup neither holds nor changes it. */
export const BACKUP_SLICE_NAMES = PERSISTED_SLICE_NAMES.filter(name => name !== 'entitlement');
