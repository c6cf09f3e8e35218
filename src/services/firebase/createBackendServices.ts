import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createHttpMediaStore } from '../media/createHttpMediaStore';
import type { BackendServices, PhoneServices } from '../Services';
import { createFirebaseApi } from './createFirebaseApi';
import { createFirebaseAuthentication } from './createFirebaseAuthentication';
import { createFirestoreUserData } from './createFirestoreUserData';

interface BackendConnection extends Pick<PhoneServices, 'files' | 'fileUploader'> {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The address of the `media` function. */
  mediaUrl: string;
}

export function createBackendServices({
  auth,
  firestore,
  functions,
  ...mediaOptions
}: BackendConnection): BackendServices {
  const authentication = createFirebaseAuthentication(auth);
  return {
    api: createFirebaseApi(functions),
    authentication,
    mediaStore: createHttpMediaStore({ ...mediaOptions, authentication }),
    userData: createFirestoreUserData(firestore),
  };
}
