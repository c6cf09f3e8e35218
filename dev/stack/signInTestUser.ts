import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createBackendServices } from '@/services/firebase/createBackendServices';
import type { PhoneServices } from '@/services/Services';
import { createTestLogin } from './connectAdmin';
import { connectClient } from './connectClient';
import type { StackLayout } from './stackLayout';

interface TestUserOptions extends Pick<PhoneServices, 'files' | 'fileUploader'> {
  deviceHash: string;
  email?: string;
}

/** Signs a user in from Node, opens the account, and returns the app's real backend services. */
export async function signInTestUser(
  layout: StackLayout,
  { deviceHash, files, fileUploader, email = `${randomUUID()}@dayroll.test` }: TestUserOptions
) {
  const { userId, customToken } = await createTestLogin(layout, email);
  const { app, ...clients } = connectClient(layout.backend, randomUUID(), inMemoryPersistence);
  const services = createBackendServices({ ...clients, files, fileUploader });
  await services.authentication.signInWithCustomToken(customToken);
  await services.api.call('openAccount', { deviceHash });
  return { userId, services, close: () => deleteApp(app) };
}
