import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { upsertById } from '../../domain/common/arrays';
import {
  householdMemberSchema,
  type HouseholdMember,
} from '../../domain/household/householdMember';
import type { FileFormat } from '../../storage/fileFormat';

const householdStateSchema = z.object({ members: z.array(householdMemberSchema) });
type HouseholdState = z.infer<typeof householdStateSchema>;

export const householdFormat: FileFormat<HouseholdState> = { schema: householdStateSchema };

const initialState: HouseholdState = { members: [] };

export const householdSlice = createSlice({
  name: 'household',
  initialState,
  reducers: {
    memberSaved(state, action: PayloadAction<HouseholdMember>) {
      state.members = upsertById(state.members, action.payload);
    },
    memberRemoved(state, action: PayloadAction<string>) {
      state.members = state.members.filter(member => member.id !== action.payload);
    },
  },
  selectors: { selectHouseholdMembers: state => state.members },
});

export const { memberSaved, memberRemoved } = householdSlice.actions;
export const { selectHouseholdMembers } = householdSlice.selectors;
