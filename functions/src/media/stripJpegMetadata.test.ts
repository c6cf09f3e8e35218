import { createJpeg } from '@dev/testing/upload/mediaFixtures';
import sharp from 'sharp';
import { stripJpegMetadata } from './stripJpegMetadata';

const SECRET = 'secret-location';
const readPixels = (jpeg: Buffer) => sharp(jpeg).raw().toBuffer();

test.each([false, true])(
  'removes all metadata losslessly (progressive=%s)',
  async (progressive) => {
    const tagged = await sharp(await createJpeg(1))
      .withExif({ IFD0: { ImageDescription: SECRET } })
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`)
      .jpeg({ progressive })
      .toBuffer();
    const comment = Buffer.from([0xff, 0xfe, 0, SECRET.length + 2, ...Buffer.from(SECRET)]);
    const trailer = Buffer.from(SECRET);
    const stripped = stripJpegMetadata(
      Buffer.concat([tagged.subarray(0, -2), comment, tagged.subarray(-2), trailer])
    );

    expect(stripped.includes(SECRET)).toBe(false);
    expect((await readPixels(stripped)).equals(await readPixels(tagged))).toBe(true);
  }
);

test('keeps the color profile', async () => {
  const jpeg = await sharp(await createJpeg(1))
    .withIccProfile('p3')
    .toBuffer();
  expect((await sharp(stripJpegMetadata(jpeg)).metadata()).hasProfile).toBe(true);
});

test('throws for every truncation', async () => {
  const jpeg = await createJpeg(1, 8, 8);
  for (let length = 0; length < jpeg.length; length++) {
    expect(() => stripJpegMetadata(jpeg.subarray(0, length))).toThrow();
  }
});
