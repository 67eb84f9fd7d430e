import { TODAY } from '../../../dev/sampleData/builders';
import { openTestStore } from '../../../test/support/openTestStore';
import { buildAnalysedPhoto, createPhotoServices } from '../../../test/support/photoFixtures';
import type { TestServices } from '../../../test/support/testServices';
import { PHOTO_DIRECTORY } from '../../domain/diary/foodEntry';
import { removeDiaryRecord, saveDiaryRecord } from '../diary/diaryThunks';

import { PHOTO_DELETION_DELAY_MS } from './analysisListeners';
import { queuePhoto } from './photoEntryThunks';

const RECORD = { collection: 'foods', record: buildAnalysedPhoto({ status: 'saved' }) } as const;

jest.useFakeTimers();

async function openStoreWithPhoto() {
  return openTestStore({ services: await createPhotoServices([RECORD.record]) });
}

async function countPhotoFilesAfter(delayMs: number, { fileSystem }: TestServices) {
  await jest.advanceTimersByTimeAsync(delayMs);
  return (await fileSystem.listFiles(PHOTO_DIRECTORY)).length;
}

test('deletes the photo of a removed entry only after PHOTO_DELETION_DELAY_MS', async () => {
  const { store, services } = await openStoreWithPhoto();

  await store.dispatch(removeDiaryRecord(RECORD));

  expect(await countPhotoFilesAfter(PHOTO_DELETION_DELAY_MS - 1, services)).toBe(1);
  expect(await countPhotoFilesAfter(1, services)).toBe(0);
});

test('keeps the photo when the removal is undone', async () => {
  const { store, services } = await openStoreWithPhoto();

  await store.dispatch(removeDiaryRecord(RECORD));
  await store.dispatch(saveDiaryRecord(RECORD));

  expect(await countPhotoFilesAfter(PHOTO_DELETION_DELAY_MS, services)).toBe(1);
});

test('restarts the delay when a restored entry is removed again', async () => {
  const { store, services } = await openStoreWithPhoto();
  await store.dispatch(removeDiaryRecord(RECORD));
  await store.dispatch(saveDiaryRecord(RECORD));
  await jest.advanceTimersByTimeAsync(PHOTO_DELETION_DELAY_MS - 1000);

  await store.dispatch(removeDiaryRecord(RECORD));

  expect(await countPhotoFilesAfter(2000, services)).toBe(1);
});

test('deletes the photo at the next launch when the process ends during the delay', async () => {
  const { store, services, close } = await openStoreWithPhoto();
  await store.dispatch(removeDiaryRecord(RECORD));
  await close();

  await openTestStore({ services });

  expect(await countPhotoFilesAfter(0, services)).toBe(0);
});

test('keeps the photo of an entry that was moved to a month which the next launch does not load', async () => {
  const { store, services, close } = await openStoreWithPhoto();
  await store.dispatch(
    saveDiaryRecord({ ...RECORD, record: { ...RECORD.record, date: '2026-10-05' } }),
  );
  await store.dispatch(removeDiaryRecord(RECORD));
  await close();

  await openTestStore({ services });

  expect(await countPhotoFilesAfter(PHOTO_DELETION_DELAY_MS, services)).toBe(1);
});

test('writes no photo when the store closes during the crop', async () => {
  const { store, services, close } = await openTestStore();
  const cropRect = { originX: 0, originY: 0, width: 100, height: 100 };

  await Promise.all([
    store.dispatch(
      queuePhoto({ sourceUri: 'file:///a.jpg', cropRect, date: TODAY, slot: 'lunch' }),
    ),
    close(),
  ]);

  expect(await countPhotoFilesAfter(0, services)).toBe(0);
});
