import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** JSON values that belong to one user. */
export interface UserStorage {
  read<Value>(name: string): Promise<Value | null>;
  /** Returns the values whose name starts with `prefix`, keyed by the rest of the name. */
  readAll<Value>(prefix: string): Promise<Map<string, Value>>;
  write(name: string, value: unknown): Promise<void>;
  writeAll(entries: [string, unknown][]): Promise<void>;
  removeAll(names: string[]): Promise<void>;
}

const FORMAT_VERSION = 1;

function getKeyPrefix(userId: string): string {
  return `v${FORMAT_VERSION}/users/${userId}/`;
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Writes are ignored once `signal` has aborted, so late work cannot refill a cleared cache. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal
): UserStorage {
  const getKey = (name: string) => getKeyPrefix(userId) + name;

  async function writeAll(entries: [string, unknown][]) {
    if (signal.aborted || entries.length === 0) return;
    await storage.multiSet(entries.map(([name, value]) => [getKey(name), JSON.stringify(value)]));
  }

  return {
    read: async (name) => JSON.parse((await storage.getItem(getKey(name))) ?? 'null'),
    async readAll(prefix) {
      const keyPrefix = getKey(prefix);
      const keys = await listKeys(storage, keyPrefix);
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return new Map(
        entries.flatMap(([key, json]) =>
          json ? [[key.slice(keyPrefix.length), JSON.parse(json)]] : []
        )
      );
    },
    write: (name, value) => writeAll([[name, value]]),
    writeAll,
    async removeAll(names) {
      if (names.length > 0) await storage.multiRemove(names.map(getKey));
    },
  };
}

export async function clearUserStorage(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await listKeys(storage, getKeyPrefix(userId));
  if (keys.length > 0) await storage.multiRemove(keys);
}
