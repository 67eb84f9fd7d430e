import fc from 'fast-check';

import {
  buildEntry,
  buildItem,
  buildWaterEntry,
  buildWorkout,
} from '../../../dev/sampleData/builders';
import { MemoryFileSystem } from '../../../dev/standIns/MemoryFileSystem';
import { buildDocument, createBackup } from '../../../test/support/backupFiles';
import { FAULT_KINDS, runWithEachFault } from '../../../test/support/fileFaults';
import { openTestStore } from '../../../test/support/openTestStore';
import { readUserData } from '../../../test/support/readUserData';
import { addLocalDays } from '../../domain/common/dates';
import { writeBackupArchive } from '../../storage/backup/backupArchive';
import { commitRestore, completeDataReplacement } from '../../storage/dataReplacement';
import { deleteAllData } from '../../storage/deleteAllData';
import { updateProfile } from '../profile/profileThunks';
import { openRuntime } from '../runtime';

import { exportBackup } from './exportThunks';
import { stageBackup } from './restoreThunks';

function buildPhoneData(name, date) {
  const photoUri = `photos/${name}.jpg`;
  return {
    profile: { nickname: name },
    diary: { foods: [buildEntry({ name, date, source: 'photo', photoUri })] },
    files: { [photoUri]: btoa(name) },
  };
}

const BACKUP_DATA = buildPhoneData('backup', '2026-03-01');
const CURRENT_DATA = buildPhoneData('current', '2026-09-01');

async function restoreBackup(services, content) {
  const { store, close } = await openRuntime(services);
  await store.dispatch(stageBackup(buildDocument(services, content))).finally(close);
  await commitRestore(services.fileSystem);
  await completeDataReplacement(services.fileSystem);
}

async function createPhone(data = CURRENT_DATA) {
  const { services } = await openTestStore(data);
  return { services, fileSystem: services.fileSystem, initialData: await readUserData(services) };
}

async function buildArchive(path, json) {
  const fileSystem = new MemoryFileSystem();
  await writeBackupArchive(fileSystem, 'archive', { createdAt: '2027-01-01T00:00:00Z' }, addFile =>
    addFile(path, btoa(JSON.stringify(json))),
  );
  return Buffer.from(fileSystem.files.get('archive'));
}

test('export, delete all and restore give back equal data', async () => {
  const text = fc.string({ unit: 'binary' });
  const date = fc
    .integer({ min: 0, max: 900 })
    .map(dayCount => addLocalDays('2024-07-01', dayCount));
  const meal = fc.record({
    date,
    name: text,
    kcal: fc.double({ min: 0.1, max: 5000, noNaN: true }),
    photo: fc.uint8Array({ minLength: 1, maxLength: 1500, size: 'max' }),
  });
  await fc.assert(
    fc.asyncProperty(
      text,
      fc.array(meal),
      fc.array(fc.record({ date, notes: text })),
      async (nickname, meals, workouts) => {
        const { content, services } = await createBackup({
          profile: { nickname },
          diary: {
            foods: meals.map(({ date, name, kcal }, index) =>
              buildEntry({
                date,
                photoUri: `photos/${index}.jpg`,
                items: [buildItem({ name, nutrients: { kcal, micros: {} } })],
              }),
            ),
            workouts: workouts.map(buildWorkout),
            water: workouts.map(({ date }) => buildWaterEntry({ date })),
          },
          files: Object.fromEntries(
            meals.map(({ photo }, index) => [
              `photos/${index}.jpg`,
              Buffer.from(photo).toString('base64'),
            ]),
          ),
        });
        const expectedData = await readUserData(services);

        await deleteAllData(services);
        await restoreBackup(services, content);

        expect(await readUserData(services)).toEqual(expectedData);
      },
    ),
    { seed: 7, numRuns: 40 },
  );
});

test('restoring the same file twice creates no duplicates', async () => {
  const backup = await createBackup(BACKUP_DATA);
  const { services } = await createPhone();

  await restoreBackup(services, backup.content);
  await restoreBackup(services, backup.content);

  expect(await readUserData(services)).toEqual(await readUserData(backup.services));
});

test('a backup of a diary with an empty photo file restores its entries', async () => {
  const backup = await createBackup({ ...BACKUP_DATA, files: { 'photos/backup.jpg': '' } });
  const { services } = await createPhone();

  await restoreBackup(services, backup.content);

  expect((await readUserData(services)).days).toEqual((await readUserData(backup.services)).days);
});

test('an export fails when a slice violates its schema', async () => {
  const { store } = await openTestStore();
  store.dispatch(updateProfile({ householdSize: 0 }));

  await expect(store.dispatch(exportBackup())).rejects.toThrow('householdSize');
});

test.each([true, false])(
  'a phone with premium %s keeps it after restoring a backup of the opposite',
  async premium => {
    const buildData = isPremium => ({
      slices: { entitlement: { premium: isPremium, expiresAt: '2030-01-01T00:00:00.000Z' } },
    });
    const { content } = await createBackup(buildData(!premium));
    const { services, initialData } = await createPhone(buildData(premium));

    await restoreBackup(services, content);

    expect((await readUserData(services)).slices.entitlement).toEqual(
      initialData.slices.entitlement,
    );
  },
);

describe('an invalid file', () => {
  const readBackup = async () => (await createBackup(BACKUP_DATA)).content;

  test.each([
    ['an empty file', 'foreign', async () => Buffer.alloc(0)],
    ['a text file', 'foreign', async () => Buffer.from('date,kcal\n'.repeat(200))],
    ['a truncated backup', 'damaged', async () => (await readBackup()).subarray(0, -2048)],
    [
      'a backup with an altered name',
      'damaged',
      async () =>
        Buffer.from(
          (await readBackup()).toString('latin1').replace('"backup"', '"beckup"'),
          'latin1',
        ),
    ],
    [
      'a newer schemaVersion',
      'newer',
      () => buildArchive('data/profile.json', { schemaVersion: 99, data: {} }),
    ],
    ['a path outside the directory', 'damaged', () => buildArchive('photos/../../outside.jpg', {})],
    [
      'an absolute path',
      'damaged',
      () => buildArchive('/data/diary-2026-01.json', { schemaVersion: 1, data: {} }),
    ],
    [
      'an entitlement file',
      'damaged',
      () => buildArchive('data/entitlement.json', { schemaVersion: 1, data: { premium: true } }),
    ],
    [
      'a backup without a profile',
      'damaged',
      () => buildArchive('data/diary-2026-01.json', { schemaVersion: 1, data: {} }),
    ],
  ])('%s is rejected as %s and changes no file', async (_description, reason, buildContent) => {
    const { services, fileSystem } = await createPhone();
    const expectedFiles = new Map(fileSystem.files);

    await expect(restoreBackup(services, await buildContent())).rejects.toMatchObject({ reason });
    expect(fileSystem.files).toEqual(expectedFiles);
  });

  test('an oversized file is rejected before it is copied', async () => {
    const { store } = await openTestStore();
    const document = { sizeBytes: 3e9, copyTo: jest.fn() };

    await expect(store.dispatch(stageBackup(document))).rejects.toMatchObject({
      reason: 'oversized',
    });
    expect(document.copyTo).not.toHaveBeenCalled();
  });
});

test.each(FAULT_KINDS)(
  'a %s at any step of a restore leaves all of the old or the new data',
  async kind => {
    const backup = await createBackup(BACKUP_DATA);
    const backupData = await readUserData(backup.services);

    await runWithEachFault(kind, {
      setUp: createPhone,
      runOperation: ({ services }) => restoreBackup(services, backup.content).then(() => true),
      async verifyResult({ services, initialData }, wasConfirmed) {
        expect(wasConfirmed ? [backupData] : [backupData, initialData]).toContainEqual(
          await readUserData(services),
        );
      },
    });
  },
);

test.each(FAULT_KINDS)('a %s at any step of a deletion leaves all of the data or no file', kind =>
  runWithEachFault(kind, {
    setUp: createPhone,
    async runOperation({ services, fileSystem }) {
      await deleteAllData(services);
      await completeDataReplacement(fileSystem);
      return true;
    },
    async verifyResult({ services, fileSystem, initialData }, wasConfirmed) {
      const data = await readUserData(services);
      expect(wasConfirmed ? [undefined] : [undefined, initialData]).toContainEqual(
        fileSystem.files.size === 0 ? undefined : data,
      );
    },
  }),
);
