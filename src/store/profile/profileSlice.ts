import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { LocalDate } from '../../domain/common/dates';
import { profileSchema, type Profile } from '../../domain/profile/profile';
import {
  appendTargets,
  datedTargetsSchema,
  findTargetsOnDate,
  type DatedTargets,
  type MacroTargets,
} from '../../domain/targets/macroTargets';
import type { FileFormat } from '../../storage/fileFormat';

const profileStateSchema = z.object({
  /** Null until onboarding completes. */
  profile: profileSchema.nullable(),
  targetHistory: z.array(datedTargetsSchema),
});
type ProfileState = z.infer<typeof profileStateSchema>;

export const profileFormat: FileFormat<ProfileState> = { schema: profileStateSchema };

const initialState: ProfileState = { profile: null, targetHistory: [] };

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileCreated(_state, action: PayloadAction<{ profile: Profile; targets: DatedTargets }>) {
      return { profile: action.payload.profile, targetHistory: [action.payload.targets] };
    },
    profileChanged(state, action: PayloadAction<Profile>) {
      state.profile = action.payload;
    },
    targetsChanged(state, action: PayloadAction<DatedTargets>) {
      state.targetHistory = appendTargets(state.targetHistory, action.payload);
    },
  },
  selectors: {
    selectOptionalProfile: state => state.profile,
    /** Throws before onboarding has completed. */
    selectProfile(state): Profile {
      if (!state.profile) {
        throw new Error('selectProfile requires completed onboarding, but profile is null');
      }
      return state.profile;
    },
    selectTargetHistory: state => state.targetHistory,
    /** Throws before onboarding has completed. */
    selectTargetsOnDate(state, date: LocalDate): MacroTargets {
      const targets = findTargetsOnDate(state.targetHistory, date);
      if (!targets) {
        throw new Error(`targetHistory has no record for date ${date}`);
      }
      return targets;
    },
  },
});

export const { profileCreated, profileChanged, targetsChanged } = profileSlice.actions;
export const { selectOptionalProfile, selectProfile, selectTargetHistory, selectTargetsOnDate } =
  profileSlice.selectors;
