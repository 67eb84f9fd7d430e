import { createSelector } from '@reduxjs/toolkit';

import type { AllergyProfile } from '../../domain/allergens/allergenWarnings';
import { selectHouseholdMembers } from '../household/householdSlice';
import { selectOptionalProfile } from '../profile/profileSlice';
import type { RootState } from '../rootReducer';

/** The allergies of the user, followed by those of each household member. */
export const selectAllergyProfiles = createSelector(
  [(state: RootState) => selectOptionalProfile(state)?.allergies, selectHouseholdMembers],
  (userAllergies, members): AllergyProfile[] => [
    { allergies: userAllergies ?? [] },
    ...members.map(({ name, allergies }) => ({ name, allergies })),
  ],
);
