import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDirectoryCameraRoll } from '@dev/device/createDirectoryCameraRoll';
import { createNodeMediaProcessor } from '@dev/device/createNodeMediaProcessor';
import { buildSlide } from '@dev/testing/factories';
import { type Aspect, fitCrop } from '@domain/crop';
import sharp from 'sharp';
import { exportSlides } from './exportSlides';

const UPRIGHT_SIZE = { width: 1600, height: 1200 };
/** JPEG error, in levels of 255. */
const LEVEL_TOLERANCE = 4;

let directory: string;

/** Writes a photo whose red level encodes x and green level y, stored sideways with GPS tags. */
async function writeGradient(file: string) {
  const { width, height } = UPRIGHT_SIZE;
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels[3 * index] = (255 * (index % width)) / width;
    pixels[3 * index + 1] = (255 * Math.floor(index / width)) / height;
  }
  await sharp(pixels, { raw: { width, height, channels: 3 } })
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 44/1 0/1' } })
    .jpeg({ quality: 95 })
    .toFile(file);
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'dayroll-export-'));
  await writeGradient(join(directory, 'original.jpg'));
});
afterAll(() => rm(directory, { recursive: true }));

test.each<[Aspect, number]>([
  ['4:5', 1350],
  ['1:1', 1080],
  ['9:16', 1920],
])('a %s export decodes to its crop at 1080 x %i, without EXIF', async (aspect, height) => {
  const crop = fitCrop(UPRIGHT_SIZE, aspect, { x: 0.6, y: 0.5 });
  const result = await exportSlides({
    mediaProcessor: createNodeMediaProcessor({
      cameraRoll: createDirectoryCameraRoll({ directory }),
      rootDirectory: directory,
    }),
    sources: [{ slide: buildSlide({ crop }), localId: 'original.jpg' }],
    aspect,
    outputDirectory: 'output',
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  expect(result).toEqual({ status: 'exported', paths: ['output/01.jpg'] });

  const image = sharp(await readFile(join(directory, 'output/01.jpg')));
  const metadata = await image.metadata();
  expect(metadata).toMatchObject({ width: 1080, height, space: 'srgb' });
  expect(metadata.exif).toBeUndefined();

  const pixels = await image.raw().toBuffer();
  const cornerLevels = [pixels.at(0), pixels.at(1), pixels.at(-3), pixels.at(-2)];
  const expectedFractions = [crop.x, crop.y, crop.x + crop.w, crop.y + crop.h];
  for (const [index, fraction] of expectedFractions.entries()) {
    expect(Math.abs(Number(cornerLevels[index]) - 255 * fraction)).toBeLessThan(LEVEL_TOLERANCE);
  }
});
