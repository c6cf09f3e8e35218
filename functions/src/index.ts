import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions';
import { readCallerAddress } from './api/readCallerAddress';
import { createSmtpMailer } from './auth/createSmtpMailer';
import { createReceiptVerifier } from './billing/createReceiptVerifier';
import { createFunctions } from './createFunctions';
import { createCuratorLoader } from './curation/createCuratorLoader';
import { createS3ObjectStore } from './media/createS3ObjectStore';
import type { ServerDependencies } from './ServerContext';
import { readSettings, SECRET_NAMES } from './settings';

function createDependencies(): ServerDependencies {
  const settings = readSettings(process.env);
  return {
    objectStore: createS3ObjectStore(settings.s3),
    mailer: createSmtpMailer(settings.smtp),
    receiptVerifier: createReceiptVerifier(settings.billing),
    loadCurator: createCuratorLoader(settings.model),
    isModelConfigured: settings.model !== null,
    hashKey: settings.hashKey,
    mediaUrl: settings.mediaUrl,
    readCallerAddress,
  };
}

// The runtime sets FUNCTION_TARGET. There, an invalid setting stops the instance from starting,
// which fails the deploy. The CLI loads this file without it, and without settings, to list exports.
if (process.env.FUNCTION_TARGET) readSettings(process.env);

initializeApp();
setGlobalOptions({ secrets: SECRET_NAMES });

export const { publicApi, userApi, media, runTask, storeNotifications, maintenance } =
  createFunctions(createDependencies);
