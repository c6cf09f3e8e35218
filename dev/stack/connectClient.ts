import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { type BackendAddress, getFunctionUrl, LOOPBACK_HOST } from './BackendAddress';

/** Returns the app's Firebase clients, connected to the emulators. Sessions are per `appName`. */
export function connectClient(backend: BackendAddress, appName: string, persistence: Persistence) {
  const app = initializeApp({ projectId: backend.projectId, apiKey: 'demo-key' }, appName);

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${backend.authPort}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, backend.firestorePort);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, backend.functionsPort);

  return { app, auth, firestore, functions, mediaUrl: getFunctionUrl(backend, 'media') };
}
