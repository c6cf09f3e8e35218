import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { setUpTemporaryDirectory } from '@dev/device/setUpTemporaryDirectory';
import { createDirectoryObjectStore } from '@dev/functions/createDirectoryObjectStore';
import { createMemoryObjectStore } from '@dev/testing/createMemoryObjectStore';
import { createVideoBytes } from '@dev/testing/upload/mediaFixtures';
import { MINUTE_MS } from '@domain/localDate';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import { chunk, once, range } from 'es-toolkit';
import { createS3ObjectStore } from './createS3ObjectStore';
import type { ObjectStore } from './ObjectStore';

/** One more than a page of ListObjectsV2 and a batch of DeleteObjects. */
const MANY_KEY_COUNT = 1001;

const {
  TEST_S3_ENDPOINT: endpoint = '',
  TEST_S3_ACCESS_KEY_ID: accessKeyId = '',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = '',
} = process.env;
const getPath = setUpTemporaryDirectory();

const createS3Store = once(async () => {
  const [region, bucket] = ['us-east-1', `test-${randomUUID()}`];
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3({ endpoint, region, credentials, forcePathStyle: true });
  await client.createBucket({ Bucket: bucket });
  client.destroy();
  return createS3ObjectStore({ endpoint, region, bucket, ...credentials });
});

function defineContract(createStore: () => ObjectStore | Promise<ObjectStore>) {
  const body = Buffer.from('content');
  let store: ObjectStore;
  let root: string;
  const listKeys = async (prefix: string) =>
    (await store.list(root + prefix)).map(({ key }) => key.slice(root.length)).sort();
  const putAll = (keys: string[]) => Promise.all(keys.map((key) => store.put(root + key, body)));

  beforeEach(async () => {
    store = await createStore();
    root = `${randomUUID()}/`;
  });

  test('get returns the bytes of the last put', async () => {
    const bytes = createVideoBytes(1, CHUNK_BYTES);
    await store.put(`${root}a/0.chunk`, body);
    await store.put(`${root}a/0.chunk`, bytes);
    expect((await store.get(`${root}a/0.chunk`))?.equals(bytes)).toBe(true);
  });

  test('a missing key reads as null, lists as empty and can be removed', async () => {
    expect(await store.get(`${root}missing`)).toBeNull();
    expect(await listKeys('missing/')).toEqual([]);
    await expect(store.remove([`${root}missing`])).resolves.toBeUndefined();
    await expect(store.remove([])).resolves.toBeUndefined();
  });

  test('list matches a string prefix at any depth', async () => {
    await putAll(['a/1.chunk', 'a/10.chunk', 'a/b/2.chunk', 'ab/3.chunk']);
    expect(await listKeys('a/')).toEqual(['a/1.chunk', 'a/10.chunk', 'a/b/2.chunk']);
    expect(await listKeys('a/1.chunk')).toEqual(['a/1.chunk']);
    expect(await listKeys('a')).toHaveLength(4);
  });

  test('list reports the size and the modification time', async () => {
    await putAll(['a']);
    const [object] = await store.list(root);
    expect(object?.size).toBe(body.length);
    expect(Math.abs(Date.now() - (object?.modifiedAt ?? 0))).toBeLessThan(10 * MINUTE_MS);
  });

  test('list and remove handle more than one page, and remove spares other keys', async () => {
    const keys = range(MANY_KEY_COUNT).map((index) => `many/${index}`);
    for (const batch of chunk([...keys, 'other'], 50)) await putAll(batch);
    expect(await listKeys('many/')).toEqual(keys.sort());
    await store.remove(keys.map((key) => root + key));
    expect(await listKeys('')).toEqual(['other']);
  });
}

describe('directory', () => defineContract(() => createDirectoryObjectStore(getPath())));
describe('memory', () => defineContract(createMemoryObjectStore));
(endpoint ? describe : describe.skip)('S3', () => defineContract(createS3Store));
