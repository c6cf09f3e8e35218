import { logFailure } from '@/utils/logFailure';
import type { UserStorage } from '../storage/createUserStorage';

interface PersistedMap<Value> {
  entries: ReadonlyMap<string, Value>;
  /** Takes effect at once. The promise resolves after the write, and never rejects. */
  setAll(entries: [string, Value][]): Promise<void>;
  removeWhere(predicate: (key: string, value: Value) => boolean): void;
}

/** A map with one storage row for each entry, so that a change costs the same at any size. */
export async function createPersistedMap<Value>(
  storage: UserStorage,
  prefix: string
): Promise<PersistedMap<Value>> {
  const entries = await storage.readAll<Value>(prefix);
  // A full phone refuses writes. The entries in memory stay valid until the app exits.
  const reportFailure = logFailure(`Storing prefix=${prefix}`);

  return {
    entries,
    setAll(changes) {
      for (const [key, value] of changes) entries.set(key, value);
      return storage
        .writeAll(changes.map(([key, value]) => [prefix + key, value]))
        .catch(reportFailure);
    },
    removeWhere(predicate) {
      const keys = [...entries].filter((entry) => predicate(...entry)).map(([key]) => key);
      for (const key of keys) entries.delete(key);
      storage.removeAll(keys.map((key) => prefix + key)).catch(reportFailure);
    },
  };
}
