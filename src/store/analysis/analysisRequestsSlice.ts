import { createSlice } from '@reduxjs/toolkit';

export const analysisRequestsSlice = createSlice({
  name: 'analysisRequests',
  initialState: {},
  reducers: {},
});
