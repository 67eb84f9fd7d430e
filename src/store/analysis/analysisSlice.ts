import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { isUnsavedPhoto } from '../../domain/analysis/photoEntry';
import { localDateSchema, type LocalDate } from '../../domain/common/dates';
import { foodEntrySchema } from '../../domain/diary/foodEntry';
import type { FileFormat } from '../../storage/fileFormat';
import { recordSaved } from '../diary/diarySlice';

const removedPhotoSchema = foodEntrySchema.pick({ date: true, photoUri: true }).required();
export type RemovedPhoto = z.infer<typeof removedPhotoSchema>;

const analysisStateSchema = z.object({
  hasConsent: z.boolean(),
  /** The dates that have an unsaved photo entry, so that the queue loads only their months. */
  queueDates: z.array(localDateSchema),
  /** The photos of removed entries. Their files are kept while Undo is possible. */
  removedPhotos: z.array(removedPhotoSchema),
});
type AnalysisState = z.infer<typeof analysisStateSchema>;

export const analysisFormat: FileFormat<AnalysisState> = { schema: analysisStateSchema };

const initialState: AnalysisState = { hasConsent: false, queueDates: [], removedPhotos: [] };

function dropRemovedPhoto(state: AnalysisState, photoUri: string | undefined): void {
  const index = state.removedPhotos.findIndex(photo => photo.photoUri === photoUri);
  if (index >= 0) {
    state.removedPhotos.splice(index, 1);
  }
}

export const analysisSlice = createSlice({
  name: 'analysis',
  initialState,
  reducers: {
    analysisConsentChanged(state, action: PayloadAction<boolean>) {
      state.hasConsent = action.payload;
    },
    queueDatesChanged(state, action: PayloadAction<LocalDate[]>) {
      state.queueDates = action.payload;
    },
    photoDeletionScheduled(state, action: PayloadAction<RemovedPhoto>) {
      dropRemovedPhoto(state, action.payload.photoUri);
      state.removedPhotos.push(action.payload);
    },
    photoDeletionSettled(state, action: PayloadAction<RemovedPhoto>) {
      dropRemovedPhoto(state, action.payload.photoUri);
    },
  },
  extraReducers: builder =>
    builder.addCase(recordSaved, (state, { payload: { collection, record } }) => {
      if (collection !== 'foods') {
        return;
      }
      dropRemovedPhoto(state, record.photoUri);
      if (isUnsavedPhoto(record) && !state.queueDates.includes(record.date)) {
        state.queueDates.push(record.date);
      }
    }),
  selectors: { selectHasAnalysisConsent: state => state.hasConsent },
});

export const {
  analysisConsentChanged,
  queueDatesChanged,
  photoDeletionScheduled,
  photoDeletionSettled,
} = analysisSlice.actions;
export const { selectHasAnalysisConsent } = analysisSlice.selectors;
