import { drawCircles, fillBackground, renderSvg } from '@dev/testing/drawTestImage';
import { WEAK_QUALITY_SCORE } from '@domain/limits';
import { range, sum } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { analyzeImage } from './analyzeImage';

const MOTION_LENGTH_PX = 11;

async function analyzeEdited(edit: (image: Sharp) => Sharp) {
  return analyzeImage(await edit(sharp(await renderSvg(drawCircles(1)))).toBuffer());
}

function createMotionKernel(isOnPath: (x: number, y: number) => boolean) {
  const offsets = range(MOTION_LENGTH_PX).map((index) => index - (MOTION_LENGTH_PX - 1) / 2);
  const kernel = offsets.flatMap((y) => offsets.map((x) => Number(isOnPath(x, y))));
  return { width: MOTION_LENGTH_PX, height: MOTION_LENGTH_PX, kernel };
}

describe('quality', () => {
  test.each<[string, (image: Sharp) => Sharp]>([
    ['defocus', (image) => image.blur(2.5)],
    ['horizontal motion', (image) => image.convolve(createMotionKernel((_, y) => y === 0))],
    ['vertical motion', (image) => image.convolve(createMotionKernel((x) => x === 0))],
    ['diagonal motion', (image) => image.convolve(createMotionKernel((x, y) => x === y))],
    ['underexposure', (image) => image.linear(0.1)],
    ['overexposure', (image) => image.linear(0.3, 225)],
  ])('%s makes a weak shot', async (_, edit) => {
    expect((await analyzeEdited(edit)).qualityScore).toBeLessThan(WEAK_QUALITY_SCORE);
  });

  test('fog is not a weak shot', async () => {
    const { qualityScore } = await analyzeEdited((image) => image.linear(0.2, 160));
    expect(qualityScore).toBeGreaterThan(WEAK_QUALITY_SCORE);
  });

  test('a night scene with lights is not a weak shot', async () => {
    const lights = range(14).map(
      (index) =>
        `<circle cx="${40 + index * 32}" cy="${230 + (index % 3) * 17}" r="8" fill="#fd9"/>`
    );
    const analysis = await analyzeImage(
      await renderSvg(fillBackground('#050812') + lights.join(''))
    );
    expect(analysis.brightness).toBeLessThan(0.1);
    expect(analysis.qualityScore).toBeGreaterThan(WEAK_QUALITY_SCORE);
  });

  test('a sharp subject before a blurred background is not a weak shot', async () => {
    const input = await renderSvg(drawCircles(2), { width: 140, height: 140 });
    const { qualityScore } = await analyzeEdited((image) => image.blur(8).composite([{ input }]));
    expect(qualityScore).toBeGreaterThan(WEAK_QUALITY_SCORE);
  });

  test('a slightly softer take scores lower', async () => {
    const crisp = await analyzeEdited((image) => image);
    const soft = await analyzeEdited((image) => image.blur(0.6));
    expect(soft.sharpness).toBeLessThan(crisp.sharpness);
    expect(soft.qualityScore).toBeLessThan(crisp.qualityScore);
  });
});

describe('color', () => {
  test.each([
    ['red', '#c82020'],
    ['orange', '#f08020'],
    ['yellow', '#f0d830'],
    ['green', '#3c7a30'],
    ['turquoise', '#30c8c0'],
    ['blue', '#5090e0'],
    ['purple', '#7030a0'],
    ['pink', '#f080b0'],
    ['brown', '#6b4a2f'],
    ['white', '#f4f2ec'],
    ['grey', '#80848a'],
    ['black', '#101018'],
  ] as const)('names %s', async (name, color) => {
    const { colorFractions } = await analyzeImage(await renderSvg(fillBackground(color)));
    expect(colorFractions[name]).toBe(1);
  });

  test('warmth is positive for orange and negative for blue', async () => {
    expect((await analyzeEdited((image) => image.tint('#f08020'))).warmth).toBeGreaterThan(0.5);
    expect((await analyzeEdited((image) => image.tint('#2060f0'))).warmth).toBeLessThan(-0.5);
  });
});

describe('input', () => {
  test('reports the upright size of a rotated image', async () => {
    const analysis = await analyzeEdited((image) => image.withMetadata({ orientation: 6 }));
    expect(analysis).toMatchObject({ width: 384, height: 512 });
  });

  test.each<[string, (image: Sharp) => Sharp]>([
    ['one pixel', (image) => image.resize(1, 1)],
    ['a thin strip', (image) => image.resize(1568, 2, { fit: 'fill' })],
    ['pure black', (image) => image.linear(0)],
    ['one channel', (image) => image.toColourspace('b-w')],
    ['CMYK', (image) => image.toColourspace('cmyk')],
  ])('the analysis of %s is small and has only finite numbers', async (_, edit) => {
    const analysis = await analyzeEdited(edit);
    const json = JSON.stringify(analysis);
    expect(json).not.toContain(':null');
    expect(json.length).toBeLessThan(5000);
    expect(sum(analysis.columnSaliency)).toBeCloseTo(1);
    expect(sum(analysis.rowSaliency)).toBeCloseTo(1);
  });

  test('rejects a truncated JPEG', async () => {
    const jpeg = await renderSvg(drawCircles(1));
    await expect(analyzeImage(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
      message: expect.stringMatching(/premature end/i),
    });
  });

  test('rejects bytes that are no image', async () => {
    await expect(analyzeImage(Buffer.from('not an image'))).rejects.toMatchObject({
      message: expect.stringMatching(/unsupported image format/),
    });
  });
});
