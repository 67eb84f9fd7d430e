import { nanoid } from '@reduxjs/toolkit';

import type { Profile } from '../../domain/profile/profile';
import type { MacroTargets } from '../../domain/targets/macroTargets';
import { calculateWaterGoalMl } from '../../domain/targets/waterGoal';
import { selectToday } from '../device/deviceSlice';
import type { AppThunk } from '../storeTypes';

import {
  profileChanged,
  profileCreated,
  selectProfile,
  selectTargetsOnDate,
  targetsChanged,
} from './profileSlice';

export function createProfile(
  answers: Omit<Profile, 'id' | 'createdAt'>,
  targets: MacroTargets,
): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(
      profileCreated({
        profile: { ...answers, id: nanoid(), createdAt: services.clock.getNow().toISOString() },
        targets: { startDate: selectToday(getState()), targets },
      }),
    );
  };
}

/** Applies `changes` from today on. Past days keep their targets. */
export function updateTargets(changes: Partial<MacroTargets>): AppThunk {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const targets = { ...selectTargetsOnDate(getState(), today), ...changes };
    dispatch(targetsChanged({ startDate: today, targets }));
  };
}

/** Applies `changes` and recomputes the water goal unless `waterOverride` is set. */
export function updateProfile(changes: Partial<Profile>): AppThunk {
  return (dispatch, getState) => {
    const profile = { ...selectProfile(getState()), ...changes };
    dispatch(profileChanged(profile));

    const targets = selectTargetsOnDate(getState(), selectToday(getState()));
    const waterMl = calculateWaterGoalMl(profile);
    if (!targets.waterOverride && targets.waterMl !== waterMl) {
      dispatch(updateTargets({ waterMl }));
    }
  };
}
