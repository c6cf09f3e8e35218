import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { App } from '@/App';
import type { Authentication } from '@/services/Authentication';
import type { BackendAddress } from '../../stack/BackendAddress';
import { createSwitchStore, getCurrentDeviceHash } from '../phoneState';
import { requestJson } from '../requestJson';
import { APP_PATH } from '../urls';
import { connectHardware } from './connectHardware';
import { createPreviewServices } from './createPreviewServices';
import { PhoneScreen } from './PhoneScreen';
import type { PreviewPhone } from './PreviewPhone';

async function connectPhone(): Promise<PreviewPhone> {
  const deviceHash = getCurrentDeviceHash();
  const switches = createSwitchStore(deviceHash);
  const { installationId, roll } = switches.get();
  const phoneId = `${deviceHash.slice(0, 16)}-${installationId}`;
  switches.subscribe(['installationId', 'roll'], () => location.reload());
  return {
    deviceHash,
    phoneId,
    roll,
    switches,
    hardware: await connectHardware({ phoneId, roll }),
  };
}

async function signInFromUrl(authentication: Authentication): Promise<void> {
  const customToken = new URLSearchParams(location.hash.slice(1)).get('customToken');
  if (!customToken) return;
  history.replaceState(null, '', APP_PATH);
  await authentication.signInWithCustomToken(customToken);
}

function applyJobFailureSwitch(
  { switches, hardware }: PreviewPhone,
  authentication: Authentication
) {
  let userId: string | undefined;
  const sendSwitch = () =>
    userId && hardware.rpc.setJobFailure(userId, switches.get().isJobFailing);
  switches.subscribe(['isJobFailing'], sendSwitch);
  authentication.subscribe((identity) => {
    userId = identity?.userId;
    sendSwitch();
  });
}

async function startPreview(): Promise<void> {
  // @gorhom/bottom-sheet calls this, and react-native-web has only its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  const [phone, backend] = await Promise.all([
    connectPhone(),
    requestJson<BackendAddress>('/api/backend'),
  ]);
  const services = await createPreviewServices(phone, backend);
  await signInFromUrl(services.authentication);
  applyJobFailureSwitch(phone, services.authentication);

  registerRootComponent(() => (
    <PhoneScreen>
      <App services={services} />
    </PhoneScreen>
  ));
}

void startPreview();
