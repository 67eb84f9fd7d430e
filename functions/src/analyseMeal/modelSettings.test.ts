import { readModelSettings } from './modelSettings';

const ENVIRONMENT = {
  MODEL_BASE_URL: 'http://127.0.0.1:8790',
  MODEL_NAME: 'vision',
  MODEL_API_KEY: 'key',
};

test('reads the three MODEL variables', () => {
  expect(readModelSettings(ENVIRONMENT)).toEqual({
    baseUrl: 'http://127.0.0.1:8790',
    modelName: 'vision',
    apiKey: 'key',
  });
});

test('returns undefined when only the secret is set', () => {
  expect(readModelSettings({ MODEL_API_KEY: 'key' })).toBeUndefined();
});

test.each(Object.keys(ENVIRONMENT))('throws instead of using a default when %s is empty', name => {
  expect(() => readModelSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(name);
});
