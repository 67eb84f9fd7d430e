import { z } from 'zod';

import { FakeClock } from '../../dev/standIns/FakeClock';
import { MemoryFileSystem } from '../../dev/standIns/MemoryFileSystem';
import { FAULT_KINDS, runWithEachFault } from '../../test/support/fileFaults';

import { NewerSchemaError } from './fileFormat';
import { createJsonStorage } from './jsonStorage';

const PATH = 'data/counter.json';
const firstFormat = { schema: z.object({ count: z.number() }) };
const secondFormat = {
  schema: z.object({ total: z.number() }),
  migrations: [data => ({ total: data.count })],
};

async function createStorage(...counts) {
  const fileSystem = new MemoryFileSystem();
  const onCorruptFile = jest.fn();
  const storage = createJsonStorage({ fileSystem, clock: new FakeClock(), onCorruptFile });
  await Promise.all(counts.map(count => storage.writeFile(PATH, firstFormat, { count })));
  return { storage, fileSystem, onCorruptFile };
}

test('returns undefined for a path that was never written', async () => {
  const { storage } = await createStorage();

  expect(await storage.readFile(PATH, firstFormat)).toBeUndefined();
});

test('applies concurrent writes in call order', async () => {
  const { storage } = await createStorage(1, 2, 3);

  expect(await storage.readFile(PATH, firstFormat)).toEqual({ count: 3 });
});

test('migrates a file of an earlier schemaVersion', async () => {
  const { storage } = await createStorage(7);

  expect(await storage.readFile(PATH, secondFormat)).toEqual({ total: 7 });
});

test('rejects a file of a newer schemaVersion without modifying any file', async () => {
  const { storage, fileSystem } = await createStorage(1);
  await storage.writeFile(PATH, secondFormat, { total: 2 });
  const expectedFiles = new Map(fileSystem.files);

  await expect(storage.readFile(PATH, firstFormat)).rejects.toThrow(NewerSchemaError);
  expect(fileSystem.files).toEqual(expectedFiles);
});

describe.each(['{"schemaVersion":1,"da', '{"schemaVersion":1,"data":{"count":"x"}}'])(
  'with the corrupt content %s',
  content => {
    async function readCorruptFile() {
      const context = await createStorage(1, 2);
      await context.fileSystem.writeText(PATH, content);
      return { ...context, data: await context.storage.readFile(PATH, firstFormat) };
    }

    test('returns the previous copy', async () => {
      expect((await readCorruptFile()).data).toEqual({ count: 1 });
    });

    test('reports the file', async () => {
      expect((await readCorruptFile()).onCorruptFile).toHaveBeenCalledWith(PATH);
    });

    test('keeps the content under another name after the next write', async () => {
      const { storage, fileSystem } = await readCorruptFile();

      await storage.writeFile(PATH, firstFormat, { count: 3 });

      const keptPath = [...fileSystem.files.keys()].find(path => path.includes('.corrupt-'));
      expect(await fileSystem.readText(keptPath)).toBe(content);
    });
  },
);

test.each(FAULT_KINDS)('keeps the data after a %s at any step of a migration', kind =>
  runWithEachFault(kind, {
    setUp: () => createStorage(6, 7),
    async runOperation({ storage }) {
      await storage.writeFile(PATH, secondFormat, await storage.readFile(PATH, secondFormat));
      return true;
    },
    async verifyResult({ storage }) {
      expect(await storage.readFile(PATH, secondFormat)).toEqual({ total: 7 });
    },
  }),
);
