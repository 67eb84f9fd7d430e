import { combineReducers } from '@reduxjs/toolkit';

import type { FileFormat } from '../storage/fileFormat';

import { analysisRequestsSlice } from './analysis/analysisRequestsSlice';
import { analysisFormat, analysisSlice } from './analysis/analysisSlice';
import { deviceSlice } from './device/deviceSlice';
import { diarySlice } from './diary/diarySlice';
import { entitlementFormat, entitlementSlice } from './entitlement/entitlementSlice';
import { faithFormat, faithSlice } from './faith/faithSlice';
import { fastsFormat, fastsSlice } from './fasts/fastsSlice';
import { foodLibraryFormat, foodLibrarySlice } from './foodLibrary/foodLibrarySlice';
import { householdFormat, householdSlice } from './household/householdSlice';
import { storageStatusSlice } from './persistence/storageStatusSlice';
import { planFormat, planSlice } from './plan/planSlice';
import { productsFormat, productsSlice } from './products/productsSlice';
import { profileFormat, profileSlice } from './profile/profileSlice';
import { recentsFormat, recentsSlice } from './recents/recentsSlice';
import { recipesFormat, recipesSlice } from './recipes/recipesSlice';
import { remindersFormat, remindersSlice } from './reminders/remindersSlice';
import { shoppingFormat, shoppingSlice } from './shopping/shoppingSlice';
import { streakFormat, streakSlice } from './streak/streakSlice';
import { trainingFormat, trainingSlice } from './training/trainingSlice';

const persistedReducers = {
  analysis: analysisSlice.reducer,
  entitlement: entitlementSlice.reducer,
  faith: faithSlice.reducer,
  fasts: fastsSlice.reducer,
  foodLibrary: foodLibrarySlice.reducer,
  household: householdSlice.reducer,
  plan: planSlice.reducer,
  products: productsSlice.reducer,
  profile: profileSlice.reducer,
  recents: recentsSlice.reducer,
  recipes: recipesSlice.reducer,
  reminders: remindersSlice.reducer,
  shopping: shoppingSlice.reducer,
  streak: streakSlice.reducer,
  training: trainingSlice.reducer,
};

export const rootReducer = combineReducers({
  ...persistedReducers,
  analysisRequests: analysisRequestsSlice.reducer,
  device: deviceSlice.reducer,
  diary: diarySlice.reducer,
  storageStatus: storageStatusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type PersistedSliceName = keyof typeof persistedReducers;
export type PersistedState = Pick<RootState, PersistedSliceName>;

/** The format of each slice that is stored as one file. The diary is stored as one file a month. */
export const SLICE_FORMATS: { [Name in PersistedSliceName]: FileFormat<RootState[Name]> } = {
  analysis: analysisFormat,
  entitlement: entitlementFormat,
  faith: faithFormat,
  fasts: fastsFormat,
  foodLibrary: foodLibraryFormat,
  household: householdFormat,
  plan: planFormat,
  products: productsFormat,
  profile: profileFormat,
  recents: recentsFormat,
  recipes: recipesFormat,
  reminders: remindersFormat,
  shopping: shoppingFormat,
  streak: streakFormat,
  training: trainingFormat,
};

export const PERSISTED_SLICE_NAMES = Object.keys(SLICE_FORMATS) as PersistedSliceName[];
