import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { FileFormat } from '../../storage/fileFormat';

const remindersStateSchema = z.object({});
type RemindersState = z.infer<typeof remindersStateSchema>;

export const remindersFormat: FileFormat<RemindersState> = { schema: remindersStateSchema };

const initialState: RemindersState = {};

export const remindersSlice = createSlice({ name: 'reminders', initialState, reducers: {} });
