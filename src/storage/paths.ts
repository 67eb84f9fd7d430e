import type { MonthKey } from '../domain/common/dates';

export const DATA_DIRECTORY = 'data';
/** Files of an export or restore in progress. Deleted at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';
export const AUTH_DIRECTORY = 'auth';

export function getSlicePath(sliceName: string): string {
  return `${DATA_DIRECTORY}/${sliceName}.json`;
}

export function getDiaryMonthPath(month: MonthKey): string {
  return `${DATA_DIRECTORY}/diary-${month}.json`;
}

/** Returns the month of a diary file or of one of its copies, and undefined for any other path. */
export function parseDiaryMonthPath(path: string): MonthKey | undefined {
  return /(?:^|\/)diary-(\d{4}-\d{2})\.json/.exec(path)?.[1];
}
