import { toLocalDate, type LocalDate } from '../../../src/domain/common/dates';
import { PHOTO_DIRECTORY } from '../../../src/domain/diary/foodEntry';
import { DATA_DIRECTORY } from '../../../src/storage/paths';
import { openRuntime } from '../../../src/store/runtime';
import {
  buildAthleteData,
  buildFamilyData,
  TEN_YEARS_IN_DAYS,
} from '../../sampleData/sampleProfiles';
import { writeStoredData, type StoredData } from '../../sampleData/storedData';
import type { BrowserServices } from '../browserServices';

import type { DevControl } from './devControl';

export function createSampleDataControls(services: BrowserServices): DevControl[] {
  async function replaceData(buildData?: (today: LocalDate) => StoredData): Promise<void> {
    await (await openRuntime(services)).close();
    await services.fileSystem.deletePath(DATA_DIRECTORY);
    await services.fileSystem.deletePath(PHOTO_DIRECTORY);
    if (buildData) {
      await writeStoredData(services.fileSystem, buildData(toLocalDate(new Date())));
    }
    location.reload();
  }

  return [
    {
      label: 'Sample profile (replaces the data)',
      options: {
        'Fresh install': () => replaceData(),
        'New profile': () => replaceData(() => ({})),
        'One month': () => replaceData(today => buildAthleteData(today, 31)),
        'Family of five': () => replaceData(buildFamilyData),
        'Ten years': () => replaceData(today => buildAthleteData(today, TEN_YEARS_IN_DAYS)),
      },
    },
  ];
}
