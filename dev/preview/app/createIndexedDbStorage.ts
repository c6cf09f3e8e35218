import type { KeyValueStorage } from '@/services/KeyValueStorage';

const STORE_NAME = 'items';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Stands in for AsyncStorage, whose web build would put every phone in one 5 MB `localStorage`. */
export async function createIndexedDbStorage(databaseName: string): Promise<KeyValueStorage> {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForResult(openRequest);

  const openStore = (mode: IDBTransactionMode) =>
    database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);

  const readItem = async (store: IDBObjectStore, key: string): Promise<string | null> =>
    (await waitForResult(store.get(key))) ?? null;

  function writeItems(write: (store: IDBObjectStore) => void): Promise<void> {
    const store = openStore('readwrite');
    write(store);
    return new Promise((resolve, reject) => {
      store.transaction.oncomplete = () => resolve();
      store.transaction.onabort = () => reject(store.transaction.error);
    });
  }

  return {
    getItem: (key) => readItem(openStore('readonly'), key),
    setItem: (key, value) => writeItems((store) => store.put(value, key)),
    getAllKeys: async () => (await waitForResult(openStore('readonly').getAllKeys())).map(String),
    multiGet(keys) {
      const store = openStore('readonly');
      return Promise.all(keys.map(async (key) => [key, await readItem(store, key)] as const));
    },
    multiSet: (entries) =>
      writeItems((store) => {
        for (const [key, value] of entries) store.put(value, key);
      }),
    multiRemove: (keys) =>
      writeItems((store) => {
        for (const key of keys) store.delete(key);
      }),
  };
}
