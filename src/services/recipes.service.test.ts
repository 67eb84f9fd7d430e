import { FunctionError } from './functions.service';
import { searchRecipes } from './recipes.service';

const createFailingClient = code => ({
  callFunction: () => Promise.reject(new FunctionError(code, code)),
});

test('resolves to an empty array when the function answers not_found', async () => {
  await expect(searchRecipes(createFailingClient('not_found'), 'zzqx')).resolves.toEqual([]);
});

test('rejects with the error when the device is offline', async () => {
  await expect(searchRecipes(createFailingClient('offline'), 'dal')).rejects.toMatchObject({
    code: 'offline',
  });
});
