import { nanoid } from '@reduxjs/toolkit';

import { calculateOutputSize, type CropRect } from '../../domain/analysis/crop';
import { removeJpegMetadata } from '../../domain/analysis/jpegMetadata';
import { PHOTO_DIRECTORY, type FoodEntry } from '../../domain/diary/foodEntry';
import { foodLogged, loadDiaryDates, logFood, saveDiaryRecord } from '../diary/diaryThunks';
import type { AppThunk } from '../storeTypes';

import { selectIsPhotoReferenced } from './analysisSelectors';
import { photoDeletionSettled, type RemovedPhoto } from './analysisSlice';

interface PhotoDraft extends Pick<FoodEntry, 'date' | 'slot' | 'photoNote'> {
  sourceUri: string;
  cropRect: CropRect;
}

/** Stores the cropped photo and a pending entry. Resolves to undefined when the store has closed. */
export function queuePhoto({
  sourceUri,
  cropRect,
  ...fields
}: PhotoDraft): AppThunk<Promise<FoodEntry | undefined>> {
  return async (dispatch, _getState, { services: { fileSystem, imageEditor }, closeSignal }) => {
    await dispatch(loadDiaryDates([fields.date]));
    const outputSize = calculateOutputSize(cropRect);
    const jpegBase64 = await imageEditor.cropToJpeg(sourceUri, cropRect, outputSize);
    if (closeSignal.aborted) {
      return undefined;
    }
    const photoUri = `${PHOTO_DIRECTORY}/${nanoid()}.jpg`;
    await fileSystem.writeBase64(photoUri, removeJpegMetadata(jpegBase64));
    return dispatch(
      logFood({ ...fields, photoUri, source: 'photo', status: 'pending', items: [] }),
    );
  };
}

/** Returns a failed entry to the queue. */
export function retryPhoto(entry: FoodEntry): AppThunk<Promise<void>> {
  return saveDiaryRecord({
    collection: 'foods',
    record: { ...entry, status: 'pending', failureCause: undefined },
  });
}

export function saveReviewedPhoto(entry: FoodEntry): AppThunk<Promise<void>> {
  return async dispatch => {
    const record: FoodEntry = { ...entry, status: 'saved' };
    await dispatch(saveDiaryRecord({ collection: 'foods', record }));
    if (entry.status !== 'saved') {
      dispatch(foodLogged(record));
    }
  };
}

/** Deletes the file of `photo` once the removal of its entry is on disk and was not undone. */
export function deleteRemovedPhoto(photo: RemovedPhoto): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, closeSignal, flushWrites }) => {
    await dispatch(loadDiaryDates([photo.date]));
    const isFlushed = await flushWrites();
    if (!isFlushed || closeSignal.aborted || !getState().analysis.removedPhotos.includes(photo)) {
      return;
    }
    if (!selectIsPhotoReferenced(getState(), photo.photoUri)) {
      await services.fileSystem.deletePath(photo.photoUri);
    }
    dispatch(photoDeletionSettled(photo));
  };
}
