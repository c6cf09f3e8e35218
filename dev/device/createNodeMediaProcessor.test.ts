import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createDisplayCache } from './createDisplayCache';
import { createNodeMediaProcessor } from './createNodeMediaProcessor';
import { isFfmpegInstalled, runProgram } from './ffmpeg';
import { readVideoMetadata } from './readVideoMetadata';
import { setUpTemporaryDirectory } from './setUpTemporaryDirectory';

const getPath = setUpTemporaryDirectory();
const cameraRoll = { getFilePath: getPath };
const request = {
  localId: 'a.jpg',
  outputPath: 'output/result',
  signal: new AbortController().signal,
  maxEdgePx: 100,
  quality: 0.9,
};

const createProcessor = () => createNodeMediaProcessor({ cameraRoll, rootDirectory: getPath() });

/** Writes a Display P3 photo that is 200 x 400 when upright, with a red top and a blue bottom. */
async function addRotatedPhoto() {
  const svg = `<svg width="400" height="200"><path d="M0 0h200v200H0" fill="#d02820"/>
    <path d="M200 0h200v200H200" fill="#2040c0"/></svg>`;
  await sharp(Buffer.from(svg))
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .toFile(getPath('a.jpg'));
}

test('resizePhoto writes an upright JPEG without metadata', async () => {
  await addRotatedPhoto();
  expect(await createProcessor().resizePhoto(request)).toEqual({ width: 50, height: 100 });
  const { format, exif, icc } = await sharp(getPath(request.outputPath)).metadata();
  expect({ format, exif, icc }).toEqual({ format: 'jpeg' });
});

test('U11: a crop refers to the upright image and has its sRGB color', async () => {
  await addRotatedPhoto();
  const size = { width: 60, height: 48 };
  await createProcessor().cropPhoto({ ...request, crop: { x: 0, y: 0, w: 1, h: 0.4 }, size });

  const output = sharp(getPath(request.outputPath));
  expect(await output.metadata()).toMatchObject(size);
  const means = (await output.stats()).channels.map(({ mean }) => mean);
  expect(means).toEqual([0xd0, 0x28, 0x20].map((value) => expect.closeTo(value, -1)));
});

test('a truncated photo is unreadable and leaves no file', async () => {
  await addRotatedPhoto();
  await writeFile(getPath('a.jpg'), (await readFile(getPath('a.jpg'))).subarray(0, -200));
  const result = createProcessor().resizePhoto(request);
  await expect(result).rejects.toMatchObject({ reason: 'unreadable' });
  expect(await readdir(getPath('output'))).toEqual([]);
});

test('a deleted photo is missing', async () => {
  await expect(createProcessor().resizePhoto(request)).rejects.toMatchObject({ reason: 'missing' });
});

test('the display cache reuses a thumbnail until the photo is edited', async () => {
  await addRotatedPhoto();
  const cache = createDisplayCache({ cameraRoll, cacheDirectory: getPath('cache') });
  const thumbnailFile = await cache.getThumbnailFile('a.jpg');

  expect(await sharp(thumbnailFile).metadata()).toMatchObject({ width: 200, height: 400 });
  expect(await cache.getThumbnailFile('a.jpg')).toBe(thumbnailFile);
  await utimes(getPath('a.jpg'), 1, 1);
  expect(await cache.getThumbnailFile('a.jpg')).not.toBe(thumbnailFile);
});

(isFfmpegInstalled() ? describe : describe.skip)('videos', () => {
  const videoRequest = { ...request, localId: 'a.mp4' };

  beforeEach(async () => {
    const options =
      '-f lavfi -i testsrc=size=1600x1200:rate=4:duration=1 -preset ultrafast ' +
      '-metadata location=+45.4317+007.3713/ -metadata creation_time=2024-10-17T14:55:39Z';
    await runProgram('ffmpeg', [...options.split(' '), getPath('a.mp4')]);
  });

  test('transcodeVideo limits the size to 1080p and drops the date and location', async () => {
    expect((await readVideoMetadata(getPath('a.mp4'))).location).not.toBeNull();
    await createProcessor().transcodeVideo(videoRequest);
    expect(await readVideoMetadata(getPath(request.outputPath))).toMatchObject({
      width: 1440,
      height: 1080,
      capturedAt: null,
      location: null,
    });
  });

  test('cropVideo writes the requested size and duration', async () => {
    const size = { width: 108, height: 192 };
    const crop = { x: 0.2, y: 0, w: 0.42, h: 1 };
    await createProcessor().cropVideo({ ...videoRequest, crop, size, maxDurationSec: 0.5 });
    const output = await readVideoMetadata(getPath(request.outputPath));
    expect(output).toMatchObject({ ...size, durationSec: 0.5 });
  });

  test('extractKeyframe accepts a time past the last frame', async () => {
    const size = await createProcessor().extractKeyframe({ ...videoRequest, timeSec: 5 });
    expect(size).toEqual({ width: 100, height: 74 });
  });

  test('an aborted transcode rejects with the abort reason and leaves no file', async () => {
    const controller = new AbortController();
    const result = createProcessor().transcodeVideo({ ...videoRequest, signal: controller.signal });
    controller.abort(new Error('paused'));
    await expect(result).rejects.toThrow('paused');
    expect(await readdir(getPath('output'))).toEqual([]);
  });
});
