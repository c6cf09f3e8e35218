import { DAY_MS } from '@domain/localDate';
import { isEqual } from 'es-toolkit';
import type { CameraRollItem } from '@/services/CameraRoll';
import type { UserStorage } from '../storage/createUserStorage';
import { getTakenAt, type IndexEntry } from './IndexEntry';

const SHARD_PREFIX = 'library/';

/** One shard holds one UTC day, which keeps each row far below Android's 2 MB limit. */
function getShardName(entry: IndexEntry): string {
  return SHARD_PREFIX + Math.floor(getTakenAt(entry) / DAY_MS);
}

export type LibraryIndex = Awaited<ReturnType<typeof createLibraryIndex>>;

/** The stored metadata of the camera roll. `save` writes only the shards that changed. */
export async function createLibraryIndex(storage: UserStorage) {
  const shards = await storage.readAll<IndexEntry[]>(SHARD_PREFIX);
  const entriesByLocalId = new Map(
    [...shards.values()].flat().map((entry) => [entry.localId, entry])
  );
  const dirtyShardNames = new Set<string>();
  let revision = 0;

  function removeEntry(localId: string) {
    const entry = entriesByLocalId.get(localId);
    if (!entry) return;
    entriesByLocalId.delete(localId);
    dirtyShardNames.add(getShardName(entry));
    revision++;
  }

  function setEntry(entry: IndexEntry) {
    removeEntry(entry.localId);
    entriesByLocalId.set(entry.localId, entry);
    dirtyShardNames.add(getShardName(entry));
    revision++;
  }

  /** Adds a listed item. A changed item loses its details, since an edit can change them. */
  function mergeItem(item: CameraRollItem) {
    const entry = entriesByLocalId.get(item.localId);
    if (!entry || !isEqual(entry, { ...item, details: entry.details })) {
      setEntry({ ...item, details: null });
    }
  }

  async function save() {
    if (dirtyShardNames.size === 0) return;
    const dirtyShards = new Map([...dirtyShardNames].map((name) => [name, [] as IndexEntry[]]));
    dirtyShardNames.clear();
    for (const entry of entriesByLocalId.values())
      dirtyShards.get(getShardName(entry))?.push(entry);
    await storage.writeAll([...dirtyShards].filter(([, entries]) => entries.length > 0));
    await storage.removeAll(
      [...dirtyShards].filter(([, entries]) => entries.length === 0).map(([name]) => name)
    );
  }

  return {
    getEntries: () => [...entriesByLocalId.values()],
    getEntry: (localId: string) => entriesByLocalId.get(localId),
    /** Increases with every change. */
    getRevision: () => revision,
    mergeItem,
    setEntry,
    removeEntry,
    save,
  };
}
