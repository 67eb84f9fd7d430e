import type { HouseholdMember } from '../../domain/household/householdMember';
import { updateProfile } from '../profile/profileThunks';
import type { AppThunk } from '../storeTypes';

import { selectHouseholdSize } from './householdSelectors';
import { memberRemoved, memberSaved } from './householdSlice';

/** A new member describes an unnamed person; `householdSize` grows only when there is none. */
export function saveMember(member: HouseholdMember): AppThunk {
  return (dispatch, getState) => {
    dispatch(memberSaved(member));
    dispatch(updateProfile({ householdSize: selectHouseholdSize(getState()) }));
  };
}

export function removeMember(memberId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateProfile({ householdSize: Math.max(1, selectHouseholdSize(getState()) - 1) }));
    dispatch(memberRemoved(memberId));
  };
}

/** Reverts `removeMember`. */
export function restoreMember(member: HouseholdMember): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateProfile({ householdSize: selectHouseholdSize(getState()) + 1 }));
    dispatch(memberSaved(member));
  };
}
