import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  DEFAULT_REMINDER_SETTINGS,
  normalizeWaterTimes,
  reminderSettingsSchema,
  type ReminderKind,
  type ReminderSettings,
  type SingleTimeKind,
} from '../../domain/reminders/reminderSettings';
import type { FileFormat } from '../../storage/fileFormat';

export const remindersFormat: FileFormat<ReminderSettings> = { schema: reminderSettingsSchema };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: DEFAULT_REMINDER_SETTINGS,
  reducers: {
    reminderToggled(state, action: PayloadAction<{ kind: ReminderKind; isEnabled: boolean }>) {
      const { kind, isEnabled } = action.payload;
      const otherKinds = state.enabledKinds.filter(other => other !== kind);
      state.enabledKinds = isEnabled ? [...otherKinds, kind] : otherKinds;
    },
    reminderTimeChanged(
      state,
      action: PayloadAction<{ kind: SingleTimeKind; minuteOfDay: number }>,
    ) {
      state.times[action.payload.kind] = action.payload.minuteOfDay;
    },
    waterTimesChanged(state, action: PayloadAction<number[]>) {
      state.waterTimes = normalizeWaterTimes(action.payload);
    },
    planWeekdayChanged(state, action: PayloadAction<number>) {
      state.planWeekday = action.payload;
    },
  },
  selectors: {
    selectReminderSettings: state => state,
    selectHasEnabledReminder: state => state.enabledKinds.length > 0,
  },
});

export const { reminderToggled, reminderTimeChanged, waterTimesChanged, planWeekdayChanged } =
  remindersSlice.actions;
export const { selectReminderSettings, selectHasEnabledReminder } = remindersSlice.selectors;
