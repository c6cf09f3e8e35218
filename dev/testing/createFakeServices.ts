import { type ObservableParam, observable } from '@legendapp/state';
import type { Identity } from '@/services/Authentication';
import type { PhotoAccess } from '@/services/CameraRoll';
import type { Connection } from '@/services/NetworkMonitor';
import type { NotificationPermission } from '@/services/Notifications';
import type { Services } from '@/services/Services';
import { FakeBilling } from '../FakeBilling';
import { FakeMediaStore } from '../FakeMediaStore';
import { createFakeApi, type FakeHandlers } from './createFakeApi';
import { createFakeCameraRoll, type FakeItem } from './createFakeCameraRoll';
import { createFakeUserData, type FakeDocuments } from './createFakeUserData';
import { createMemoryMedia } from './createMemoryMedia';
import { createMemoryStorage } from './createMemoryStorage';

export const FAKE_IDENTITY: Identity = {
  userId: 'user-1',
  email: 'ada@example.com',
  isLinkedToApple: false,
};
export const FAKE_DEVICE_HASH = 'd'.repeat(64);

export interface FakeServicesOptions {
  documents?: Partial<FakeDocuments>;
  items?: FakeItem[];
  access?: PhotoAccess;
  connection?: Connection;
  handlers?: FakeHandlers;
  /** Replaces individual services. */
  overrides?: Partial<Services>;
}

function subscribeTo<Value>(value$: ObservableParam<Value>, onChange: (value: Value) => void) {
  onChange(value$.peek());
  return value$.onChange(({ value }) => onChange(value));
}

/** In-memory services for a signed-in user, and the controls and records that tests use. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const connection$ = observable<Connection>(options.connection ?? 'wifi');
  const isForeground$ = observable(true);
  const identity$ = observable<Identity | null>({ ...FAKE_IDENTITY });
  const server = createFakeUserData(options.documents);
  subscribeTo<Connection>(connection$, (connection) => server.setOnline(connection !== 'offline'));
  const roll = createFakeCameraRoll(options.items ?? [], options.access ?? 'granted');
  const { api, calls, handlers } = createFakeApi(
    { openAccount: () => ({ isModelConfigured: false }), ...options.handlers },
    () => connection$.peek() !== 'offline'
  );
  const storedValues = new Map<string, string>();
  const mediaStore = new FakeMediaStore();
  const phone = {
    clipboardText: '',
    sharedPaths: [] as string[],
    openedUrls: [] as string[],
    isSettingsOpen: false,
    notificationPermission: 'undetermined' as NotificationPermission,
    notifications: [] as { title: string; body: string }[],
    revokedAppleCodes: [] as string[],
  };
  const signIn = async () => identity$.set({ ...FAKE_IDENTITY });

  const services: Services = {
    ...createMemoryMedia(),
    api,
    authentication: {
      subscribe: (onChange) => subscribeTo<Identity | null>(identity$, onChange),
      signInWithCustomToken: signIn,
      signInWithCredential: signIn,
      getIdToken: async () => 'fake-token',
      revokeAppleAccess: async (code) => void phone.revokedAppleCodes.push(code),
      signOut: async () => identity$.set(null),
    },
    backgroundWork: { setScheduled: async () => {}, setUploadProgress: async () => {} },
    billing: new FakeBilling(),
    cameraRoll: roll.cameraRoll,
    device: {
      getDeviceHash: async () => FAKE_DEVICE_HASH,
      async openSettings() {
        phone.isSettingsOpen = true;
      },
      openUrl: async (url) => void phone.openedUrls.push(url),
      playHaptic: () => {},
      subscribeToForeground: (onChange) => subscribeTo(isForeground$, onChange),
    },
    fileUploader: { upload: () => Promise.reject(new Error('The fake services have no network')) },
    links: {
      termsUrl: 'https://dayroll.example/terms',
      privacyUrl: 'https://dayroll.example/privacy',
      subscriptionsUrl: 'https://store.example/subscriptions',
    },
    mediaStore,
    network: { subscribe: (onChange) => subscribeTo<Connection>(connection$, onChange) },
    notifications: {
      getPermission: async () => phone.notificationPermission,
      async requestPermission() {
        phone.notificationPermission = 'granted';
        return 'granted';
      },
      show: async (notification) => void phone.notifications.push(notification),
      subscribeToPress: () => () => {},
    },
    platformSignIn: { providers: ['apple', 'google'], requestCredential: async () => null },
    sharing: {
      copyText(text) {
        phone.clipboardText = text;
      },
      async shareFiles(paths) {
        phone.sharedPaths = paths;
        return 'shared';
      },
    },
    storage: createMemoryStorage(storedValues),
    userData: server.userData,
    ...options.overrides,
  };

  return {
    services,
    server,
    roll,
    phone,
    calls,
    handlers,
    mediaStore,
    storedValues,
    connection$,
    isForeground$,
    identity$,
  };
}
