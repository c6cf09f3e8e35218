import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { rm } from 'node:fs/promises';
import { isJobOpen, type Job } from '@domain/job';
import { when } from '@legendapp/state';
import { withTimeout } from 'es-toolkit';
import { createSession, type Session } from '@/systems/session/createSession';
import type { DirectoryCameraRoll } from '../device/createDirectoryCameraRoll';
import { createNodeFileStore } from '../device/createNodeFileStore';
import { createNodeFileUploader } from '../device/createNodeFileUploader';
import { createNodeMediaProcessor } from '../device/createNodeMediaProcessor';
import { signInTestUser } from '../stack/signInTestUser';
import type { StackLayout } from '../stack/stackLayout';
import { createFakeServices } from '../testing/createFakeServices';
import { getPhoneDirectory } from './serveHardware';

const SEED_TIMEOUT_MS = 280_000;

async function curateLiveWindow({ account, collections, curation, library }: Session) {
  await library.rescan();
  await when(
    () =>
      account.user$.get() && collections.assets.isSynced$.get() && collections.jobs.isSynced$.get()
  );

  const creditBalance = account.user$.peek()?.creditBalance ?? 0;
  const assets = curation.getChargeableAssets(curation.getLiveAssets()).slice(0, creditBalance);
  if (assets.length > 0) {
    await curation.start({ assets, chapter: null, maxCreditCost: assets.length });
  }

  // A job with an asset that failed to upload stays open after its last day.
  const isCurating = (job: Job) => isJobOpen(job) && job.pendingDates.length > 0;
  await when(() => !collections.jobs.documents$.get().some(isCurating));
}

/**
 * Curates the roll's live window for `email` by running the app's own systems in Node, through the
 * real upload and curation. Assets that are curated already are left as they are.
 */
export async function seedAccount(
  layout: StackLayout,
  { email, deviceHash }: { email: string; deviceHash: string },
  cameraRoll: DirectoryCameraRoll
): Promise<void> {
  const rootDirectory = getPhoneDirectory(layout, `seed-${randomUUID()}`);
  const files = createNodeFileStore(rootDirectory);
  const fileUploader = createNodeFileUploader(rootDirectory);
  const user = await signInTestUser(layout, { email, deviceHash, files, fileUploader });
  const { services: fakes } = createFakeServices();
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);

  try {
    const session = await createSession(
      {
        ...fakes,
        ...user.services,
        cameraRoll: { ...fakes.cameraRoll, ...cameraRoll, getAccess: async () => 'granted' },
        device: { ...fakes.device, getDeviceHash: async () => deviceHash },
        files,
        fileUploader,
        mediaProcessor: createNodeMediaProcessor({ cameraRoll, rootDirectory }),
      },
      { userId: user.userId, email, isLinkedToApple: false },
      controller.signal
    );
    await withTimeout(() => curateLiveWindow(session), SEED_TIMEOUT_MS);
  } finally {
    controller.abort();
    await user.close();
    await rm(rootDirectory, { recursive: true, force: true });
  }
}
