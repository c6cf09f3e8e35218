import { resolveUserId } from '@functions/auth/authUsers';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getAdminEnvironment, type StackLayout } from './stackLayout';

/** Returns Admin SDK clients of the stack's emulators. They bypass the security rules. */
export function connectAdmin(layout: StackLayout) {
  // The Admin SDK reads emulator addresses from the environment only.
  Object.assign(process.env, getAdminEnvironment(layout));
  const { projectId } = layout.backend;
  const app =
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return { auth: getAuth(app), db: getFirestore(app) };
}

/** Returns a sign-in token for `email` without an e-mailed code. A missing user is created. */
export async function createTestLogin(layout: StackLayout, email: string) {
  const { auth } = connectAdmin(layout);
  const userId = await resolveUserId(auth, email);
  return { userId, customToken: await auth.createCustomToken(userId) };
}
