import { createMemoryMedia } from '@dev/testing/createMemoryMedia';
import { MINUTE_MS } from '@domain/localDate';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import { delay, range } from 'es-toolkit';
import type { FileUploader } from '../FileUploader';
import type { MediaMeta } from '../MediaStore';
import { createHttpMediaStore } from './createHttpMediaStore';
import { STALL_TIMEOUT_MS } from './createMediaClient';

const IMAGE: MediaMeta = { part: 'image', version: 1, width: 4, height: 3, durationSec: null };
const BYTES = { path: 'uploads/file', size: 40 * CHUNK_BYTES, sha256: 'a'.repeat(64) };
const SUCCESS = { status: 200, body: JSON.stringify({ remoteUrl: 'url' }) };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createStore(upload: FileUploader['upload']) {
  const { files } = createMemoryMedia();
  const store = createHttpMediaStore({
    mediaUrl: 'http://127.0.0.1',
    authentication: {
      getIdToken: async (options) => (options?.forceRefresh ? 'fresh' : 'expired'),
    },
    fileUploader: { upload },
    files,
  });
  return { store, files };
}

/** Returns the `remoteUrl` or the reason of the failure. */
async function settle(transfer: Promise<string>) {
  const outcome = transfer.catch((error) => error.reason);
  await jest.runAllTimersAsync();
  return outcome;
}

const putImage = (upload: FileUploader['upload']) =>
  settle(createStore(upload).store.put('asset', BYTES, IMAGE));

test('an expired token is refreshed', async () => {
  const outcome = await putImage(async ({ headers }) =>
    headers.authorization === 'Bearer fresh' ? SUCCESS : { status: 401, body: '' }
  );
  expect(outcome).toBe('url');
});

test.each([200, 403, 404, 429, 500])('an HTML page with status %i is transient', async (status) => {
  expect(await putImage(async () => ({ status, body: '<html>' }))).toBe('unreachable');
});

describe('the stall timeout', () => {
  test('ends a transfer without progress', async () => {
    const outcome = await putImage(({ signal }) =>
      delay(2 * STALL_TIMEOUT_MS, { signal }).then(() => SUCCESS)
    );
    expect(outcome).toBe('unreachable');
  });

  test('spares a slow transfer', async () => {
    const outcome = await putImage(async ({ signal, onProgress }) => {
      for (const sentBytes of range(10)) {
        await delay(STALL_TIMEOUT_MS / 2, { signal });
        onProgress?.(sentBytes);
      }
      return SUCCESS;
    });
    expect(outcome).toBe('url');
  });

  test('does not count the time for which the app was suspended', async () => {
    const outcome = await putImage(async ({ signal }) => {
      jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
      await delay(STALL_TIMEOUT_MS + 1, { signal });
      return SUCCESS;
    });
    expect(outcome).toBe('url');
  });
});

describe('chunks', () => {
  beforeEach(() => {
    const body = { remoteUrl: 'url', missingChunkIndexes: range(40) };
    jest.spyOn(globalThis, 'fetch').mockImplementation(async () => Response.json(body));
  });

  test.each([
    [false, 2],
    [true, 16],
  ])('with isInBackground=%s, at most %i chunk files exist', async (isInBackground, expected) => {
    const fileCounts: number[] = [];
    const { store, files } = createStore(async () => {
      await delay(100);
      fileCounts.push((await files.list('uploads')).length);
      return SUCCESS;
    });
    await settle(store.resume('upload', BYTES, { isInBackground: () => isInBackground }));
    expect(Math.max(...fileCounts)).toBe(expected);
    expect(await files.list('uploads')).toEqual([]);
  });

  test('a failure lets the chunk in flight finish and starts no other', async () => {
    const finishedUrls: string[] = [];
    const { store } = createStore(async ({ url, signal }) => {
      if (url.endsWith('/0')) throw new Error('The connection was reset.');
      await delay(100, { signal });
      finishedUrls.push(url);
      return SUCCESS;
    });
    expect(await settle(store.resume('upload', BYTES))).toBe('unreachable');
    expect(finishedUrls).toEqual(['http://127.0.0.1/uploads/upload/chunks/1']);
  });
});
