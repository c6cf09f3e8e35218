import { browserLocalPersistence } from 'firebase/auth';
import { createBackendServices } from '@/services/firebase/createBackendServices';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { Services } from '@/services/Services';
import { FakeBilling } from '../../FakeBilling';
import type { BackendAddress } from '../../stack/BackendAddress';
import { connectClient } from '../../stack/connectClient';
import { applyNetworkSwitch } from './applyNetworkSwitch';
import { createIndexedDbStorage } from './createIndexedDbStorage';
import { createPreviewCameraRoll } from './createPreviewCameraRoll';
import { createPreviewDevice } from './createPreviewDevice';
import { createPreviewMedia } from './createPreviewMedia';
import { createPreviewNotifications } from './createPreviewNotifications';
import { createPreviewSharing } from './createPreviewSharing';
import { createPreviewSignIn } from './createPreviewSignIn';
import { createPreviewUploader } from './createPreviewUploader';
import { delayIfSlow } from './delayIfSlow';
import type { PreviewPhone } from './PreviewPhone';

const LINKS = {
  termsUrl: 'https://dayroll.test/terms',
  privacyUrl: 'https://dayroll.test/privacy',
  subscriptionsUrl: 'https://store.test/subscriptions',
};

function createPreviewBilling({ switches }: PreviewPhone, storage: KeyValueStorage) {
  const billing = new FakeBilling({
    storage,
    getOutcome: () => switches.get().storeOutcome,
    isAvailable: () => switches.get().network !== 'offline' && !switches.get().isStoreUnavailable,
  });
  switches.subscribe(['storeOutcome'], ({ storeOutcome }) => {
    if (storeOutcome === 'succeed') void billing.approvePendingPurchases();
  });
  billing.getProducts = delayIfSlow(switches, billing.getProducts.bind(billing));
  return billing;
}

/** Returns the real backend services on the emulators, and stand-ins for the phone's own. */
export async function createPreviewServices(
  phone: PreviewPhone,
  backend: BackendAddress
): Promise<Services> {
  const { switches } = phone;
  const clients = connectClient(backend, phone.phoneId, browserLocalPersistence);
  applyNetworkSwitch(switches, backend, clients.firestore);
  const { files, mediaProcessor } = createPreviewMedia(phone);
  const fileUploader = createPreviewUploader(phone);
  const backendServices = createBackendServices({ ...clients, files, fileUploader });

  return {
    ...backendServices,
    // The Auth emulator does not implement Apple's token revocation.
    authentication: { ...backendServices.authentication, revokeAppleAccess: async () => {} },
    backgroundWork: { setScheduled: async () => {}, setUploadProgress: async () => {} },
    // The store's purchases survive a reinstall.
    billing: createPreviewBilling(phone, await createIndexedDbStorage(`store-${phone.deviceHash}`)),
    cameraRoll: createPreviewCameraRoll(phone),
    device: createPreviewDevice(phone),
    files,
    fileUploader,
    links: LINKS,
    mediaProcessor,
    network: {
      subscribe(onChange) {
        onChange(switches.get().network);
        return switches.subscribe(['network'], ({ network }) => onChange(network));
      },
    },
    notifications: createPreviewNotifications(phone),
    platformSignIn: createPreviewSignIn(phone),
    sharing: createPreviewSharing(phone),
    storage: await createIndexedDbStorage(`app-${phone.phoneId}`),
  };
}
