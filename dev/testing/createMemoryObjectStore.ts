import type { ObjectStore } from '@functions/media/ObjectStore';

export function createMemoryObjectStore(getNow: () => number = Date.now): ObjectStore {
  const objects = new Map<string, { body: Buffer; modifiedAt: number }>();
  return {
    put: async (key, body) => void objects.set(key, { body, modifiedAt: getNow() }),
    get: async (key) => objects.get(key)?.body ?? null,
    list: async (prefix) =>
      [...objects]
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, { body, modifiedAt }]) => ({ key, size: body.length, modifiedAt })),
    remove: async (keys) => {
      for (const key of keys) objects.delete(key);
    },
  };
}
