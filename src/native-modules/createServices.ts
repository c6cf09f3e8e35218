import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';
import { createBackendServices } from '@/services/firebase/createBackendServices';
import type { Services } from '@/services/Services';
import { createBilling } from './billing/createBilling';
import type { StoreBilling } from './billing/StoreBilling';
import { createCameraRoll } from './camera-roll/createCameraRoll';
import { createBackgroundWork } from './createBackgroundWork';
import { createDevice } from './createDevice';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotifications } from './createNotifications';
import { createPlatformSignIn } from './createPlatformSignIn';
import { createFileStore } from './files/createFileStore';
import { createFileUploader } from './files/createFileUploader';
import { createSharing } from './files/createSharing';
import { createMediaProcessor } from './media/createMediaProcessor';
import type { MediaEncoder } from './media/MediaEncoder';
import type { Settings } from './readSettings';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export function createServices({ firebase, mediaUrl, googleClientIds, links }: Settings): Services {
  const app = initializeApp(firebase);
  const files = createFileStore();
  const fileUploader = createFileUploader();
  const subscriptionsUrl =
    Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL;

  return {
    ...createBackendServices({
      auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
      mediaUrl,
      files,
      fileUploader,
    }),
    backgroundWork: createBackgroundWork(),
    billing: createBilling(requireNativeModule<StoreBilling>('StoreBilling')),
    cameraRoll: createCameraRoll(AsyncStorage),
    device: createDevice(),
    files,
    fileUploader,
    links: { ...links, subscriptionsUrl },
    mediaProcessor: createMediaProcessor(requireNativeModule<MediaEncoder>('MediaEncoder'), files),
    network: createNetworkMonitor(),
    notifications: createNotifications(AsyncStorage),
    platformSignIn: createPlatformSignIn(googleClientIds),
    sharing: createSharing(),
    storage: AsyncStorage,
  };
}
