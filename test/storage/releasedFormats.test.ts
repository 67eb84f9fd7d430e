import { readUserData } from '../support/readUserData';
import { createTestServices } from '../support/testServices';

// Never edit this fixture. After a format change, add a migration and state its result below.
import version1Files from './version1.json';

async function loadVersion1Files() {
  const services = await createTestServices({ isFreshInstall: true });
  for (const [name, content] of Object.entries(version1Files)) {
    await services.fileSystem.writeText(`data/${name}.json`, JSON.stringify(content));
  }
  return readUserData(services);
}

const { 'diary-2027-01': diaryFile, ...sliceFiles } = version1Files;

test.each(Object.entries(sliceFiles))('loads a version 1 %s file unchanged', async (name, file) => {
  expect((await loadVersion1Files()).slices[name]).toEqual(file.data);
});

test('loads a version 1 diary file unchanged', async () => {
  expect((await loadVersion1Files()).days).toEqual(diaryFile.data);
});
