import type { User } from '@domain/user';
import type { UserCollections, UserData } from '@/services/UserData';
import { buildUser } from './factories';

export type FakeDocuments = { user: User | null } & {
  [Name in keyof UserCollections]: UserCollections[Name][];
};

/** An in-memory Firestore for one user. `update` plays the part of a server write. */
export function createFakeUserData(initialDocuments: Partial<FakeDocuments> = {}) {
  const documents: FakeDocuments = {
    user: buildUser(),
    assets: [],
    creditEntries: [],
    jobs: [],
    posts: [],
    rules: [],
    ...initialDocuments,
  };
  const listeners = new Set<{ name: keyof FakeDocuments; notify(): void }>();
  let isOnline = true;

  function notifyListeners(names: string[]) {
    for (const listener of [...listeners]) {
      if (isOnline && names.includes(listener.name)) listener.notify();
    }
  }

  function addListener(name: keyof FakeDocuments, notify: () => void) {
    const listener = { name, notify };
    listeners.add(listener);
    if (isOnline) notify();
    return () => void listeners.delete(listener);
  }

  function update(changes: Partial<FakeDocuments>) {
    Object.assign(documents, changes);
    notifyListeners(Object.keys(changes));
  }

  const userData: UserData = {
    watchUser: (_userId, onChange) =>
      addListener('user', () => onChange(structuredClone(documents.user))),
    watchCollection: (_userId, name, onChange) =>
      addListener(name, () => onChange([...documents[name]] as Parameters<typeof onChange>[0])),
    async savePreferences(_userId, preferences) {
      if (!isOnline || !documents.user)
        throw new Error('savePreferences requires a reachable user document');
      update({ user: { ...documents.user, preferences } });
    },
  };

  function setOnline(value: boolean) {
    isOnline = value;
    notifyListeners(Object.keys(documents));
  }

  return { userData, documents, update, setOnline };
}
