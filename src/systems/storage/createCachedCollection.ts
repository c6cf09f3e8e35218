import {
  batch,
  type Observable,
  type ObservableParam,
  observable,
  observe,
  when,
} from '@legendapp/state';
import { isEqual } from 'es-toolkit';
import type { UserCollections } from '@/services/UserData';
import { disposeOnAbort } from '@/utils/disposeOnAbort';
import { logFailure } from '@/utils/logFailure';
import type { SessionScope } from '../session/SessionScope';

export interface CachedCollection<Document> {
  /** In no particular order. An unchanged document keeps its object identity. */
  documents$: Observable<Document[]>;
  /** False until the server has answered in this session. */
  isSynced$: Observable<boolean>;
  /** Stores a document from an API reply, ahead of the listener. */
  put(document: Document): void;
}

/** Both functions are reactive. */
interface CollectionOptions {
  /** The listener starts once this returns true. */
  canWatch(): boolean;
  isHidden?(): boolean;
}

/** A reply and a snapshot can arrive in either order; where there is a revision, it decides. */
function isNewer(document: { id: string; revision?: number }, current?: typeof document): boolean {
  return (document.revision ?? 0) >= (current?.revision ?? 0) && !isEqual(document, current);
}

/** Mirrors a Firestore collection into storage, one entry for each document. */
export async function createCachedCollection<Name extends keyof UserCollections>(
  { services, userId, storage, signal }: SessionScope,
  name: Name,
  { canWatch, isHidden }: CollectionOptions
): Promise<CachedCollection<UserCollections[Name]>> {
  type Document = UserCollections[Name];
  const documentsById = await storage.readAll<Document>(`${name}/`);
  const documents$ = observable<Document[]>([]);
  const isSynced$ = observable(false);
  const changeCount$ = observable(0);
  // Starts as the cache, so that the first snapshot removes what was deleted in the meantime.
  let previousSnapshot = new Map(documentsById);

  function applyChanges(candidates: Document[], removedIds: string[]) {
    const changed = candidates.filter((document) =>
      isNewer(document, documentsById.get(document.id))
    );
    if (changed.length === 0 && removedIds.length === 0) return;
    for (const document of changed) documentsById.set(document.id, document);
    for (const id of removedIds) documentsById.delete(id);
    Promise.all([
      storage.writeAll(changed.map((document) => [`${name}/${document.id}`, document])),
      storage.removeAll(removedIds.map((id) => `${name}/${id}`)),
    ]).catch(logFailure(`Caching collection=${name}`));
    changeCount$.set((count) => count + 1);
  }

  const stopPublishing = observe(() => {
    changeCount$.get();
    (documents$ as ObservableParam<Document[]>).set(
      isHidden?.() ? [] : [...documentsById.values()]
    );
  });

  function applySnapshot(documents: Document[]) {
    const snapshot = new Map(documents.map((document) => [document.id, document]));
    const updated = documents.filter((document) => document !== previousSnapshot.get(document.id));
    const removedIds = [...previousSnapshot.keys()].filter((id) => !snapshot.has(id));
    previousSnapshot = snapshot;
    batch(() => {
      applyChanges(updated, removedIds);
      isSynced$.set(true);
    });
  }

  disposeOnAbort(signal, stopPublishing);
  void when(canWatch, () => {
    if (signal.aborted) return;
    disposeOnAbort(signal, services.userData.watchCollection(userId, name, applySnapshot));
  });
  return { documents$, isSynced$, put: (document) => applyChanges([document], []) };
}
