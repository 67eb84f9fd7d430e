import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const entitlementStateSchema = z.object({});
type EntitlementState = z.infer<typeof entitlementStateSchema>;

export const entitlementFormat: FileFormat<EntitlementState> = { schema: entitlementStateSchema };

const initialState: EntitlementState = {};

export const entitlementSlice = createSlice({ name: 'entitlement', initialState, reducers: {} });
