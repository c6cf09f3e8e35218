import { computeSha256, createJpeg } from '@dev/testing/upload/mediaFixtures';
import { setUpMediaRequests } from '@dev/testing/upload/setUpMediaRequests';
import { listObjectKeys, readAsset, registerAsset } from '@dev/testing/upload/startMediaServer';
import { ACCOUNT_QUOTA_BYTES, MAX_IMAGE_BYTES } from '@domain/uploadLimits';
import { CHECKSUM_HEADER, REVISION_HEADER } from '@domain/uploadProtocol';
import sharp from 'sharp';
import { getImageKey } from './objectKeys';
import { getAssetReferences } from './readAssetState';

const { createCaller, getServer } = setUpMediaRequests();
let jpeg: Buffer;
beforeAll(async () => {
  jpeg = await createJpeg(1);
});

async function createCallerWithAsset(overrides?: Parameters<typeof registerAsset>[1]) {
  const caller = await createCaller();
  await registerAsset(caller, overrides);
  return caller;
}

test('a photo is stored, measured and served at its remoteUrl', async () => {
  const caller = await createCallerWithAsset();
  const { json } = await caller.putImage(jpeg);

  const analysis = (await getAssetReferences(caller, 'asset-1').analysis.get()).data();
  expect(analysis).toMatchObject({ width: 64, height: 48 });
  expect(await readAsset(caller)).toMatchObject({
    uploadState: 'uploaded',
    isAnalyzed: true,
    hash: computeSha256(jpeg),
    remoteUrl: json.remoteUrl,
    storedBytes: jpeg.length,
    qualityScore: analysis?.qualityScore,
  });
  const route = String(json.remoteUrl).replace(getServer().mediaUrl, '');
  expect((await caller.send('GET', route)).bytes).toEqual(jpeg);
});

test('a day is enqueued by its last upload', async () => {
  const caller = await createCallerWithAsset();
  const { date } = await registerAsset(caller, { id: 'asset-2' });
  await caller.putImage(jpeg);
  expect(getServer().context.tasks).toEqual([]);
  await caller.putImage(jpeg, { assetId: 'asset-2' });
  expect(getServer().context.tasks).toEqual([{ type: 'curateDay', userId: caller.userId, date }]);
});

test('concurrent requests with different bytes leave the one object that the document names', async () => {
  const caller = await createCallerWithAsset();
  const images = [jpeg, jpeg, await createJpeg(2)];
  const responses = await Promise.all(images.map((image) => caller.putImage(image)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  const hash = (await readAsset(caller))?.hash ?? '';
  expect(await listObjectKeys(caller)).toEqual([getImageKey(caller.userId, 'asset-1', hash)]);
});

test.each([1, 6])(
  'the copy of a JPEG with EXIF orientation %i is upright, without EXIF',
  async (orientation) => {
    const caller = await createCallerWithAsset();
    const tagged = await sharp(jpeg)
      .withMetadata({ orientation })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 44/1 0/1' } })
      .toBuffer();
    await caller.putImage(tagged);

    const stored = await sharp(
      (await caller.send('GET', '/assets/asset-1/image')).bytes
    ).metadata();
    expect(stored.exif).toBeUndefined();
    expect(stored.width).toBe(orientation === 1 ? 64 : 48);
  }
);

describe('an edit', () => {
  async function createCuratedPhoto() {
    const caller = await createCallerWithAsset();
    await caller.putImage(jpeg);
    await getAssetReferences(caller, 'asset-1').asset.update({ isCurated: true, jobId: null });
    getServer().context.tasks.length = 0;
    return caller;
  }

  test('U10: replaces a curated photo without a job, and has its day curated again', async () => {
    const caller = await createCuratedPhoto();
    const edited = await createJpeg(2, 48, 48);
    await caller.putImage(edited, { revision: { version: 2, width: 480 } });

    const hash = computeSha256(edited);
    expect(await readAsset(caller)).toMatchObject({ version: 2, width: 480, hash, jobId: null });
    expect((await getAssetReferences(caller, 'asset-1').analysis.get()).get('width')).toBe(48);
    expect(await listObjectKeys(caller)).toEqual([getImageKey(caller.userId, 'asset-1', hash)]);
    expect(getServer().context.tasks).toMatchObject([{ type: 'curateDay' }]);
  });

  test('is not undone by a late request for the earlier version', async () => {
    const caller = await createCuratedPhoto();
    const edited = await createJpeg(2);
    await caller.putImage(edited, { revision: { version: 2 } });
    expect((await caller.putImage(jpeg)).status).toBe(200);
    expect((await caller.send('GET', '/assets/asset-1/image')).bytes).toEqual(edited);
  });
});

describe('a refusal is typed and stores nothing', () => {
  const claimSize = (image: Buffer, edgePx: number) => {
    const copy = Buffer.from(image);
    const frameOffset = copy.indexOf(Buffer.from([0xff, 0xc0]));
    copy.writeUInt16BE(edgePx, frameOffset + 5);
    copy.writeUInt16BE(edgePx, frameOffset + 7);
    return copy;
  };
  const cutScan = () => Buffer.concat([jpeg.subarray(0, -500), jpeg.subarray(-2)]);

  test.each<[string, string, () => Buffer | Promise<Buffer>, Record<string, string>?]>([
    ['a wrong checksum', 'checksum-mismatch', () => jpeg, { [CHECKSUM_HEADER]: '0'.repeat(64) }],
    ['a malformed checksum', 'invalid-request', () => jpeg, { [CHECKSUM_HEADER]: 'abc' }],
    ['a malformed revision', 'invalid-request', () => jpeg, { [REVISION_HEADER]: '{' }],
    ['a truncated image', 'invalid-image', () => jpeg.subarray(0, -500)],
    ['a truncated scan with an end marker', 'invalid-image', cutScan],
    ['an undecodable image', 'invalid-image', () => Buffer.from([0xff, 0xd8, 1, 2, 3])],
    ['a wrong Content-Type', 'unsupported-type', () => jpeg, { 'content-type': 'image/png' }],
    ['a PNG declared as a JPEG', 'unsupported-type', () => sharp(jpeg).png().toBuffer()],
    ['an empty body', 'unsupported-type', () => Buffer.alloc(0)],
    ['an oversized body', 'too-large', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
    ['an edge of 1569 pixels', 'too-large', () => createJpeg(1, 1569, 8)],
    ['a header that claims 3.6 gigapixels', 'too-large', () => claimSize(jpeg, 60_000)],
  ])('%s: %s', async (_name, reason, createBody, headers = {}) => {
    const caller = await createCaller();
    const asset = await registerAsset(caller);
    expect((await caller.putImage(await createBody(), { headers })).reason).toBe(reason);
    expect(await listObjectKeys(caller)).toEqual([]);
    expect(await readAsset(caller)).toEqual(asset);
  });

  test('an exceeded quota', async () => {
    const caller = await createCallerWithAsset();
    await registerAsset(caller, { id: 'large', storedBytes: ACCOUNT_QUOTA_BYTES - 1 });
    expect((await caller.putImage(jpeg)).reason).toBe('quota-exceeded');
    expect(await listObjectKeys(caller)).toEqual([]);
  });

  test('an asset that is not registered', async () => {
    const caller = await createCaller();
    expect((await caller.putImage(jpeg)).reason).toBe('not-found');
    expect(await listObjectKeys(caller)).toEqual([]);
  });

  test('an asset that no job holds', async () => {
    const caller = await createCallerWithAsset({ jobId: null });
    expect((await caller.putImage(jpeg)).reason).toBe('asset-not-accepted');
    expect(await listObjectKeys(caller)).toEqual([]);
  });
});
