import { DAY_MS } from '@domain/localDate';
import { isEqual, partition } from 'es-toolkit';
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
  const entriesByLocalId = new Map<string, IndexEntry>();
  const shards = new Map<string, Set<IndexEntry>>();
  const dirtyShards = new Map<string, Set<IndexEntry>>();
  let revision = 0;

  /** Returns the shard of `entry`, marked as changed. */
  function openShard(entry: IndexEntry) {
    const name = getShardName(entry);
    const shard = shards.get(name) ?? new Set();
    shards.set(name, shard);
    dirtyShards.set(name, shard);
    revision++;
    return shard;
  }

  function removeEntry(localId: string) {
    const entry = entriesByLocalId.get(localId);
    if (!entry) return;
    entriesByLocalId.delete(localId);
    openShard(entry).delete(entry);
  }

  function setEntry(entry: IndexEntry) {
    removeEntry(entry.localId);
    entriesByLocalId.set(entry.localId, entry);
    openShard(entry).add(entry);
  }

  /** Adds a listed item. A changed item loses its details, since an edit can change them. */
  function mergeItem(item: CameraRollItem) {
    const entry = entriesByLocalId.get(item.localId);
    if (!entry || !isEqual(entry, { ...item, details: entry.details })) {
      setEntry({ ...item, details: null });
    }
  }

  async function save() {
    const [emptyShards, filledShards] = partition([...dirtyShards], ([, { size }]) => size === 0);
    dirtyShards.clear();
    await storage.writeAll(filledShards.map(([name, shard]) => [name, [...shard]]));
    await storage.removeAll(emptyShards.map(([name]) => name));
  }

  const storedShards = await storage.readAll<IndexEntry[]>(SHARD_PREFIX);
  for (const entry of [...storedShards.values()].flat()) setEntry(entry);
  dirtyShards.clear();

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
