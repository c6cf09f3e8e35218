import { createDeviceHash, createSwitchStore } from '../phoneState';
import type { SeedRequest } from '../protocol';
import { requestJson } from '../requestJson';

const PHONES_KEY = 'preview/phones';

/** Returns the name of each phone by its device hash. */
export function readPhones(): Record<string, string> {
  return JSON.parse(localStorage.getItem(PHONES_KEY) ?? '{}');
}

/** Adds a phone to the list unless it is there. Returns `deviceHash`. */
export function addPhone(deviceHash = createDeviceHash(), name?: string): string {
  const phones = readPhones();
  phones[deviceHash] ??= name ?? `Phone ${Object.keys(phones).length + 1}`;
  localStorage.setItem(PHONES_KEY, JSON.stringify(phones));
  return deviceHash;
}

/** The roll's dates follow today's, so each day has a demo account and a demo phone of its own. */
export async function prepareDemoAccount() {
  const date = new Date().toISOString().slice(0, 10);
  const request: SeedRequest = { email: `demo-${date}@dayroll.test`, roll: 'default' };
  const login = await requestJson<{ deviceHash: string; customToken: string }>(
    '/api/seeded-account',
    request
  );
  addPhone(login.deviceHash, `Demo ${date}`);
  createSwitchStore(login.deviceHash).update({
    roll: request.roll,
    permission: 'granted',
    network: 'wifi',
  });
  return login;
}
