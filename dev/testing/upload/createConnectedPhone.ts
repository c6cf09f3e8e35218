import type { ApiOutputs, UserMethod } from '@domain/api';
import { dispatchUserMethod } from '@functions/api/dispatchMethod';
import { getUserReferences } from '@functions/references';
import type { UserContext } from '@functions/ServerContext';
import { when } from '@legendapp/state';
import type { Api } from '@/services/Api';
import { createHttpMediaStore } from '@/services/media/createHttpMediaStore';
import type { PhoneServices, Services } from '@/services/Services';
import type { UserCollections, UserData } from '@/services/UserData';
import { createNodeFileStore } from '../../device/createNodeFileStore';
import { createNodeFileUploader } from '../../device/createNodeFileUploader';
import { createFakeServices } from '../createFakeServices';
import { CHAPTER } from '../jobScenario';
import { type LaunchedApp, launchApp } from './launchApp';
import type { MediaServer } from './startMediaServer';

const CREDIT_BALANCE = 1_000;

function createAdminUserData({ db, userId }: UserContext): UserData {
  const { user } = getUserReferences(db, userId);
  return {
    watchUser: (_userId, onChange) =>
      user.onSnapshot((snapshot) => onChange(snapshot.data() ?? null)),
    watchCollection: (_userId, name, onChange) =>
      user.collection(name).onSnapshot(({ docs }) => {
        onChange(docs.map((snapshot) => snapshot.data() as UserCollections[typeof name]));
      }),
    savePreferences: async (_userId, preferences) => void (await user.update({ preferences })),
  };
}

/** A new user's phone, whose real systems talk to the real server code in this process. */
export async function createConnectedPhone(
  server: MediaServer,
  rootDirectory: string,
  hardware: Partial<PhoneServices>
) {
  const user = await server.context.createUser({ creditBalance: CREDIT_BALANCE });
  const api: Api = {
    call: async (method, input) =>
      (method === 'openAccount'
        ? { isModelConfigured: false }
        : await dispatchUserMethod(user, { method, input })) as ApiOutputs[typeof method &
        UserMethod],
  };
  const { files = createNodeFileStore(rootDirectory) } = hardware;
  const mediaStore = createHttpMediaStore({
    mediaUrl: server.mediaUrl,
    authentication: { getIdToken: async () => server.createToken(user.userId) },
    fileUploader: createNodeFileUploader(rootDirectory),
    files,
  });
  const services: Services = {
    ...createFakeServices().services,
    ...hardware,
    api,
    files,
    mediaStore,
    userData: createAdminUserData(user),
  };
  return { user, files, launch: () => launchApp(services, user.userId) };
}

/** Starts one chapter of every asset in the library, and returns those assets. */
export async function curateWholeRoll({ library, curation, collections }: LaunchedApp) {
  await library.rescan();
  await library.scanHistory();
  await when(collections.assets.isSynced$);
  const assets = library.getAssets();
  const chapter = { ...CHAPTER, rangeStart: '1990-01-01' };
  await curation.start({ assets, chapter, maxCreditCost: assets.length });
  return assets;
}
