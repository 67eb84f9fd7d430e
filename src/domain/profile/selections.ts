import { toggleValue } from '../common/arrays';

import type { DietPreference, Goal } from './profile';

const CONFLICTING_GOALS: Record<Goal, Goal[]> = {
  lose_fat: ['maintain'],
  gain_muscle: ['maintain'],
  maintain: ['lose_fat', 'gain_muscle'],
  performance: [],
};

const CONFLICTING_PREFERENCES: Record<DietPreference, DietPreference[]> = {
  vegetarian: ['vegan', 'pescatarian'],
  vegan: ['vegetarian', 'pescatarian'],
  pescatarian: ['vegetarian', 'vegan'],
  no_pork: [],
  high_protein: [],
};

/** Toggles `goal` and removes the goals that conflict with it. */
export function toggleGoal(goals: readonly Goal[], goal: Goal): Goal[] {
  return toggleValue(goals, goal).filter(other => !CONFLICTING_GOALS[goal].includes(other));
}

/** Toggles `preference` and removes the preferences that conflict with it. */
export function togglePreference(
  preferences: readonly DietPreference[],
  preference: DietPreference,
): DietPreference[] {
  return toggleValue(preferences, preference).filter(
    other => !CONFLICTING_PREFERENCES[preference].includes(other),
  );
}
