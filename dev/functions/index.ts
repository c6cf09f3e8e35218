import { randomUUID } from 'node:crypto';
import { createSmtpMailer } from '@functions/auth/createSmtpMailer';
import { createFunctions } from '@functions/createFunctions';
import { createCuratorLoader } from '@functions/curation/createCuratorLoader';
import { readModelSettings } from '@functions/curation/model/ModelSettings';
import type { ServerDependencies } from '@functions/ServerContext';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { getFunctionUrl, LOOPBACK_HOST } from '../stack/BackendAddress';
import { readStackLayout } from '../stack/stackLayout';
import { createDirectoryObjectStore } from './createDirectoryObjectStore';
import { createFakeReceiptVerifier } from './createFakeReceiptVerifier';
import { isJobFailureEnabled } from './jobFailure';

function createDependencies(): ServerDependencies {
  const layout = readStackLayout(process.env);
  const modelSettings = readModelSettings(process.env);
  const loadCurator = createCuratorLoader(modelSettings);

  return {
    objectStore: createDirectoryObjectStore(layout.objectsDirectory),
    mediaUrl: getFunctionUrl(layout.backend, 'media'),
    mailer: createSmtpMailer({
      url: `smtp://${LOOPBACK_HOST}:${layout.ports.smtp}`,
      from: 'Dayroll <hello@dayroll.test>',
    }),
    receiptVerifier: createFakeReceiptVerifier(),
    async loadCurator(request) {
      if (isJobFailureEnabled(layout, request.userId)) {
        throw new Error('The job failure switch of the preview is on.');
      }
      return loadCurator(request);
    },
    isModelConfigured: modelSettings !== null,
    hashKey: 'development-hash-key',
    // Every stand-in phone calls from the loopback address and would share one rate limit.
    readCallerAddress: () => randomUUID(),
  };
}

// Without `serviceAccountId`, enqueuing a task asks the cloud metadata server for one.
const projectId = process.env.GCLOUD_PROJECT;
initializeApp({ projectId, serviceAccountId: `development@${projectId}.iam.gserviceaccount.com` });

const functions = createFunctions(createDependencies, { taskBackoffSec: 1 });
export const { publicApi, userApi, media, runTask, storeNotifications } = functions;

/** The emulator never fires scheduled functions, so `npm run dev` requests this one instead. */
export const maintenance = onRequest({ timeoutSeconds: 300 }, async (_request, response) => {
  await functions.maintenance.run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(204);
});
