import { readModelSettings } from './ModelSettings';

const MODEL_BASE_URL = 'http://127.0.0.1:8080/v1';

test('no address means no model', () => {
  expect(readModelSettings({ MODEL_NAME: 'vision' })).toBeNull();
});

test('the key is optional', () => {
  expect(readModelSettings({ MODEL_BASE_URL, MODEL_NAME: 'vision' })).toEqual({
    baseUrl: MODEL_BASE_URL,
    apiKey: '',
    modelName: 'vision',
  });
});

test('an address without a model name is an error that names the setting', () => {
  expect(() => readModelSettings({ MODEL_BASE_URL })).toThrow('MODEL_NAME');
});
