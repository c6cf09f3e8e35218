import { readBillingSettings } from './billingSettings';

test('a store without its identifier is not configured', () => {
  expect(readBillingSettings({})).toEqual({ appStore: null, playStore: null });
});

test('App Store settings decode each root certificate and check revocation', () => {
  const { appStore } = readBillingSettings({
    APP_STORE_BUNDLE_ID: 'app.dayroll',
    APP_STORE_APP_ID: '42',
    APP_STORE_ROOT_CERTIFICATES: 'AQ==,Ag==',
  });
  expect(appStore).toEqual({
    bundleId: 'app.dayroll',
    appId: 42,
    rootCertificates: [Buffer.of(1), Buffer.of(2)],
    checksRevocation: true,
  });
});

test('a malformed service account key is refused by name, without its content', () => {
  const read = () =>
    readBillingSettings({ PLAY_PACKAGE_NAME: 'app.dayroll', PLAY_SERVICE_ACCOUNT_KEY: '{secret' });
  expect(read).toThrow('PLAY_SERVICE_ACCOUNT_KEY');
  expect(read).not.toThrow('secret');
});
