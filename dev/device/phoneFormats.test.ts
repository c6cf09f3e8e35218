import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { meanBy } from 'es-toolkit';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';
import { createDirectoryCameraRoll } from './createDirectoryCameraRoll';
import { createNodeMediaProcessor } from './createNodeMediaProcessor';
import { isFfmpegInstalled } from './ffmpeg';
import { readVideoMetadata } from './readVideoMetadata';
import { setUpTemporaryDirectory } from './setUpTemporaryDirectory';

const directory = path.resolve(__dirname, '../../../shared/formats');
const canRun = existsSync(directory) && isFfmpegInstalled();

async function measureChroma(image: Sharp): Promise<number> {
  const pixels = await image.resize(32, 32).removeAlpha().raw().toBuffer();
  const triples = Array.from({ length: 32 * 32 }, (_, index) =>
    pixels.subarray(index * 3, index * 3 + 3)
  );
  return meanBy(triples, (rgb) => Math.max(...rgb) - Math.min(...rgb));
}

(canRun ? describe : describe.skip)('files as phones save them', () => {
  const getPath = setUpTemporaryDirectory();
  const cameraRoll = createDirectoryCameraRoll({ directory });
  const { signal } = new AbortController();
  const listItems = () => cameraRoll.listItems({ offset: 0, limit: 100 });
  const createProcessor = () => createNodeMediaProcessor({ cameraRoll, rootDirectory: getPath() });

  async function renderAsset(localId: string): Promise<Sharp> {
    const request = { localId, outputPath: localId, signal, maxEdgePx: 400, quality: 0.9 };
    if (localId.startsWith('video/'))
      await createProcessor().extractKeyframe({ ...request, timeSec: 0 });
    else await createProcessor().resizePhoto(request);
    return sharp(getPath(localId));
  }

  test('U9: a Live Photo and a motion photo are one still each', async () => {
    const items = (await listItems()).filter(({ localId }) => localId.startsWith('motion/'));
    expect(items.map(({ kind }) => kind)).toEqual(['photo', 'photo']);
  });

  test('U11: every file becomes an sRGB JPEG of its listed shape, without metadata', async () => {
    const items = await listItems();
    expect(items).toHaveLength(26);
    for (const { localId, width, height } of items) {
      const output = await (await renderAsset(localId)).metadata();
      const { space, exif, icc, xmp } = output;
      expect({ localId, space, exif, icc, xmp }).toEqual({ localId, space: 'srgb' });
      expect(output.height / output.width).toBeCloseTo(height / width, 1);
    }
  }, 120_000);

  test.each([2, 3, 4, 5, 6, 7, 8])('U11: EXIF orientation %i is upright', async (orientation) => {
    const readPixels = async (index: number) =>
      (await renderAsset(`orientation/landscape_${index}.jpg`)).resize(12, 8).raw().toBuffer();
    const expected = await readPixels(1);
    const errors = (await readPixels(orientation)).map((value, index) =>
      Math.abs(value - expected[index])
    );
    expect(meanBy([...errors], Number)).toBeLessThan(2);
  });

  test('U11: a Display P3 HEIC is converted, not read as if it were sRGB', async () => {
    const localId = 'motion/live_photo.heic';
    const { data, ...size } = await decodeHeic({
      buffer: await readFile(cameraRoll.getFilePath(localId)),
    });
    const unconvertedChroma = await measureChroma(sharp(data, { raw: { ...size, channels: 4 } }));
    expect(await measureChroma(await renderAsset(localId))).toBeGreaterThan(
      unconvertedChroma * 1.08
    );
  });

  test('U11: a rotated HDR video becomes upright SDR', async () => {
    const localId = 'video/iphone12_hevc_hdr_rotated.mov';
    const size = { width: 180, height: 320 };
    const excerpt = { crop: { x: 0, y: 0, w: 1, h: 1 }, size, maxDurationSec: 0.2 };
    await createProcessor().cropVideo({ localId, outputPath: 'a.mp4', signal, ...excerpt });

    const original = await readVideoMetadata(cameraRoll.getFilePath(localId));
    expect(original).toMatchObject({ width: 1080, height: 1920, isHdr: true });
    expect(await readVideoMetadata(getPath('a.mp4'))).toMatchObject({
      ...size,
      isHdr: false,
      location: null,
    });
  });

  test.each([
    ['heic/iphone7_p3_gps.heic', '2019-03-21T11:04:22.348-05:00', 41.22],
    ['heic/iphone13_rotated.heic', '2022-02-16T12:55:41.762+01:00', null],
    ['heic/nokia_no_date.heif', null, 40.66],
    ['metadata/gps_zero.jpg', '2011-04-02T18:30:10Z', null],
    ['metadata/gps_empty.jpg', '2025-06-01T16:59:26.023Z', null],
    ['metadata/no_exif.jpg', null, null],
    ['video/iphone6s_h264.mov', '2021-04-10T11:43:59+01:00', 52.21],
    ['video/pixel6_hevc_4k_rotated.mp4', '2024-10-17T14:55:39Z', 45.43],
  ])('%s has date %s and latitude %s', async (localId, instant, lat) => {
    const item = (await listItems()).find((candidate) => candidate.localId === localId);
    const { location } = await cameraRoll.readDetails(localId);
    expect(item?.capturedAt).toBe(instant && Date.parse(instant));
    expect(location?.lat ?? null).toEqual(lat && expect.closeTo(lat));
  });

  test('only the screenshot is a screenshot', async () => {
    const items = (await listItems()).filter(({ origin }) => origin === 'screenshot');
    expect(items).toMatchObject([{ localId: 'other/iphone_screenshot.png' }]);
  });
});
