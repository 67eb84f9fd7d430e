import { createSelector } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/common/dates';
import { getDietExclusions } from '../../domain/diets/dietRules';
import { summarizeDays } from '../../domain/insights/daySummary';
import { listAllowedFoods } from '../../domain/insights/foodSuggestions';
import { selectAllergyProfiles } from '../allergens/allergenSelectors';
import { selectToday } from '../device/deviceSlice';
import { selectFastExclusions } from '../fasts/fastSelectors';
import { selectFasts } from '../fasts/fastsSlice';
import { selectProfile, selectTargetHistory } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

/** `dates` must be consecutive, loaded and referentially stable. */
export const selectDaySummaries = createSelector(
  [
    (state: RootState) => state.diary.months,
    selectTargetHistory,
    selectFasts,
    (_state: RootState, dates: readonly LocalDate[]) => dates,
  ],
  (months, targetHistory, fasts, dates) => summarizeDays({ months, targetHistory, fasts }, dates),
);

/** The everyday foods that the household's allergies, the diet and today's fast allow. */
export const selectAllowedFoods = createSelector(
  [
    selectAllergyProfiles,
    (state: RootState) => selectProfile(state).preferences,
    (state: RootState) => selectFastExclusions(state, selectToday(state)),
  ],
  (people, preferences, fastExclusions) =>
    listAllowedFoods({
      people,
      excludedCategories: [...getDietExclusions(preferences), ...fastExclusions],
    }),
);
