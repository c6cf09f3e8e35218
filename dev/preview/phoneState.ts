import { CURRENT_PHONE_KEY, getSwitchesKey, type Switches, switchesSchema } from './switches';

const DEVICE_HASH_BYTES = 32;

export function createDeviceHash(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(DEVICE_HASH_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The browser reports a write to other frames only, so this one is told explicitly. */
function writeItem(key: string, value: string): void {
  localStorage.setItem(key, value);
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

/** Calls `onChange` after a write to `key` by any frame. Returns the unsubscribe function. */
function subscribeToItem(key: string, onChange: () => void): () => void {
  const listener = (event: StorageEvent) => event.key === key && onChange();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** Returns the device hash of the selected phone. The first call creates a phone. */
export function getCurrentDeviceHash(): string {
  const deviceHash = localStorage.getItem(CURRENT_PHONE_KEY) ?? createDeviceHash();
  localStorage.setItem(CURRENT_PHONE_KEY, deviceHash);
  return deviceHash;
}

export type SwitchStore = ReturnType<typeof createSwitchStore>;

export function createSwitchStore(deviceHash: string) {
  const key = getSwitchesKey(deviceHash);
  const get = (): Switches => switchesSchema.parse(JSON.parse(localStorage.getItem(key) ?? '{}'));

  return {
    get,
    update: (changes: Partial<Switches>) =>
      writeItem(key, JSON.stringify({ ...get(), ...changes })),

    /** Calls `onChange` when one of `names` changes. Returns the unsubscribe function. */
    subscribe(names: readonly (keyof Switches)[], onChange: (switches: Switches) => void) {
      const readValues = () => JSON.stringify(get(), [...names]);
      let values = readValues();
      return subscribeToItem(key, () => {
        if (readValues() === values) return;
        values = readValues();
        onChange(get());
      });
    },
  };
}
