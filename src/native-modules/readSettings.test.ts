import { readSettings } from './readSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_MEDIA_URL: 'https://functions.test/media/',
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: 'web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios.apps.googleusercontent.com',
  EXPO_PUBLIC_TERMS_URL: 'https://dayroll.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://dayroll.test/privacy',
};

test('the media URL loses its trailing slash', () => {
  expect(readSettings(ENVIRONMENT).mediaUrl).toBe('https://functions.test/media');
});

test.each(Object.keys(ENVIRONMENT))('a missing or empty %s is named', (name) => {
  for (const value of [undefined, '']) {
    expect(() => readSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
  }
});

test('an unencrypted media URL is refused', () => {
  const environment = { ...ENVIRONMENT, EXPO_PUBLIC_MEDIA_URL: 'http://functions.test/media' };
  expect(() => readSettings(environment)).toThrow('EXPO_PUBLIC_MEDIA_URL');
});
