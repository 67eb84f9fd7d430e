import { CommonActions } from '@react-navigation/native';

import type { ThemeName } from '../../src/domain/profile/profile';
import { navigationRef } from '../../src/navigation/navigationRef';
import { selectOptionalProfile } from '../../src/store/profile/profileSlice';
import { updateProfile } from '../../src/store/profile/profileThunks';
import { openRuntime } from '../../src/store/runtime';
import { writeStoredData, type StoredData } from '../sampleData/storedData';

import type { BrowserServices } from './browserServices';
import type { DevControl } from './controls/devControl';

const SEEDED_STORAGE_KEY = 'isSeeded';

/** The initial conditions that an end-to-end test sets before the page loads. */
export interface PreviewSetup {
  now?: string;
  /** Written once, so that a reload keeps later changes. Absent for a fresh install. */
  data?: StoredData;
  /** Dev panel options to select, by control label. */
  options?: Record<string, string>;
}

/** The interface through which end-to-end tests and screenshots control the preview. */
export interface PreviewDriver {
  services: BrowserServices;
  selectOption: (label: string, option: string) => Promise<void>;
  navigate: (routeName: string, params?: object) => void;
  /** Has no effect before onboarding, when the app follows the system's colour scheme. */
  setTheme: (theme: ThemeName) => Promise<void>;
  isReady: () => boolean;
  flushWrites: () => Promise<boolean>;
}

declare global {
  interface Window {
    previewSetup?: PreviewSetup;
    previewDriver: PreviewDriver;
  }
}

/** Applies `window.previewSetup` and defines `window.previewDriver`. */
export async function installPreviewDriver(
  services: BrowserServices,
  controls: DevControl[],
): Promise<void> {
  async function selectOption(label: string, option: string): Promise<void> {
    const applyOption = controls.find(control => control.label === label)?.options[option];
    if (!applyOption) {
      throw new Error(`No dev control has label "${label}" and option "${option}"`);
    }
    await applyOption();
  }

  const { now, data, options = {} } = window.previewSetup ?? {};
  if (now) {
    services.clock.setNow(now);
  }
  if (data && !sessionStorage.getItem(SEEDED_STORAGE_KEY)) {
    await writeStoredData(services.fileSystem, data);
    sessionStorage.setItem(SEEDED_STORAGE_KEY, 'true');
  }
  for (const [label, option] of Object.entries(options)) {
    await selectOption(label, option);
  }

  window.previewDriver = {
    services,
    selectOption,
    navigate: (routeName, params) =>
      navigationRef.dispatch(CommonActions.navigate(routeName, params)),
    async setTheme(theme) {
      const { store } = await openRuntime(services);
      if (selectOptionalProfile(store.getState())) {
        store.dispatch(updateProfile({ theme }));
      }
    },
    isReady: () => navigationRef.isReady(),
    flushWrites: async () => (await openRuntime(services)).flushWrites(),
  };
}
