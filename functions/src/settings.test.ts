import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings, SECRET_NAMES } from './settings';

const EXAMPLE = parseEnv(readFileSync('functions/.env.example', 'utf8'));
const ENVIRONMENT = {
  ...EXAMPLE,
  HASH_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  S3_SECRET_ACCESS_KEY: 'secret',
  MODEL_API_KEY: 'unused',
  PLAY_SERVICE_ACCOUNT_KEY: 'unused',
};

test('.env.example and the secrets are a complete configuration without a model or a store', () => {
  expect(readSettings(ENVIRONMENT)).toMatchObject({
    model: null,
    billing: { appStore: null, playStore: null },
  });
});

test('.env.example sets no secret, which the deploy would refuse', () => {
  expect(SECRET_NAMES.filter((name) => name in EXAMPLE)).toEqual([]);
});

test.each(['HASH_KEY', 'MEDIA_URL', 'SMTP_URL', 'S3_BUCKET'])('a missing %s is named', (name) => {
  expect(() => readSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test('a malformed secret is not quoted', () => {
  const readMalformed = () =>
    readSettings({ ...ENVIRONMENT, SMTP_URL: 'http://user:hunter2@host' });
  expect(readMalformed).toThrow('SMTP_URL');
  expect(readMalformed).not.toThrow('hunter2');
});
