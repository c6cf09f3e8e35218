import type { User } from '@domain/user';
import {
  type CollectionReference,
  collection,
  type DocumentReference,
  doc,
  type Firestore,
  type FirestoreError,
  onSnapshot,
  runTransaction,
} from 'firebase/firestore';
import type { UserCollections, UserData } from '../UserData';

/** Without this option, a listener is not told when the server confirms an unchanged result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function reportListenerError(error: FirestoreError) {
  // Sign-out and account deletion end every listener with this code.
  if (error.code !== 'permission-denied')
    console.warn(`Firestore listener ended: code=${error.code}`);
}

export function createFirestoreUserData(firestore: Firestore): UserData {
  const getUserReference = (userId: string) =>
    doc(firestore, 'users', userId) as DocumentReference<User>;

  return {
    watchUser: (userId, onChange) =>
      onSnapshot(
        getUserReference(userId),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (!snapshot.metadata.fromCache) onChange(snapshot.data() ?? null);
        },
        reportListenerError
      ),

    watchCollection<Name extends keyof UserCollections>(
      userId: string,
      name: Name,
      onChange: (documents: UserCollections[Name][]) => void
    ) {
      const reference = collection(getUserReference(userId), name) as CollectionReference<
        UserCollections[Name]
      >;
      const documentsById = new Map<string, UserCollections[Name]>();
      return onSnapshot(
        reference,
        LISTEN_OPTIONS,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') documentsById.delete(change.doc.id);
            else documentsById.set(change.doc.id, change.doc.data());
          }
          if (!snapshot.metadata.fromCache) onChange([...documentsById.values()]);
        },
        reportListenerError
      );
    },

    // A transaction fails offline. A plain write would wait in memory and be lost at exit.
    savePreferences: (userId, preferences) =>
      runTransaction(
        firestore,
        async (transaction) => void transaction.update(getUserReference(userId), { preferences }),
        { maxAttempts: 2 }
      ),
  };
}
