import { fillBackground, renderSvg } from '@dev/testing/drawTestImage';
import { type Aspect, fitCrop, getAspectRatio, getCropCenter, type Size } from '@domain/crop';
import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { analyzeImage } from './analyzeImage';
import { chooseCrop, getSubjectRetention } from './chooseCrop';
import type { ImageAnalysis } from './ImageAnalysis';

const LANDSCAPE = { width: 600, height: 400 };
const STORY_CONTROL_FRACTION = 250 / 1920;
const RADIUS_PX = 24;
const EPSILON = 1e-9;

async function analyzeSubjectAt(x: number, y: number, size: Size) {
  const subject = `<circle cx="${x}" cy="${y}" r="${RADIUS_PX}" fill="#e03020"/>`;
  return analyzeImage(await renderSvg(fillBackground('#7fa8c8') + subject, size));
}

test.each([70, 300, 530])('a 4:5 crop holds a subject at x=%i of 600', async (subjectX) => {
  const crop = chooseCrop(await analyzeSubjectAt(subjectX, 200, LANDSCAPE), '4:5');
  expect(crop.x * LANDSCAPE.width).toBeLessThan(subjectX - RADIUS_PX);
  expect((crop.x + crop.w) * LANDSCAPE.width).toBeGreaterThan(subjectX + RADIUS_PX);
});

test('an image without a subject is cropped at its center', async () => {
  const analysis = await analyzeImage(await renderSvg(fillBackground('gray'), LANDSCAPE));
  expect(getCropCenter(chooseCrop(analysis, '4:5')).x).toBeCloseTo(0.5);
});

test.each([
  ['high in a tall image', 150, { width: 300, height: 900 }],
  ['low in a tall image', 750, { width: 300, height: 900 }],
  ['near the top of a portrait', 92, { width: 450, height: 600 }],
])('a story keeps a subject %s clear of the controls', async (_, subjectY, size) => {
  const crop = chooseCrop(await analyzeSubjectAt(size.width / 2, subjectY, size), '9:16');
  const getStoryPosition = (y: number) => (y / size.height - crop.y) / crop.h;
  expect(getStoryPosition(subjectY - RADIUS_PX)).toBeGreaterThan(STORY_CONTROL_FRACTION);
  expect(getStoryPosition(subjectY + RADIUS_PX)).toBeLessThan(1 - STORY_CONTROL_FRACTION);
});

test('a story does not zoom in on a subject that is already clear', async () => {
  expect(chooseCrop(await analyzeSubjectAt(300, 200, LANDSCAPE), '9:16').h).toBe(1);
});

describe('for any size and saliency', () => {
  const edge = fc.integer({ min: 1, max: 1568 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const profile = fc
    .array(fc.integer({ min: 1, max: 30 }), { minLength: 32, maxLength: 32 })
    .map((roots) => roots.map((root) => root ** 4))
    .map((weights) => weights.map((weight) => weight / sum(weights)));
  const geometry = fc.record({
    width: edge,
    height: edge,
    columnSaliency: profile,
    rowSaliency: profile,
    subjectCenter: fc.record({ x: fraction, y: fraction }),
  });

  async function checkProperty(
    aspects: Aspect[],
    verify: (analysis: ImageAnalysis, aspect: Aspect) => void
  ) {
    const base = await analyzeSubjectAt(300, 200, LANDSCAPE);
    const property = fc.property(geometry, fc.constantFrom(...aspects), (overrides, aspect) =>
      verify({ ...base, ...overrides }, aspect)
    );
    fc.assert(property, { seed: 5, numRuns: 200 });
  }

  test('the crop lies inside the image', () =>
    checkProperty(['4:5', '1:1', '9:16'], (analysis, aspect) => {
      const { x, y, w, h } = chooseCrop(analysis, aspect);
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + EPSILON);
    }));

  test('the crop has the requested aspect ratio', () =>
    checkProperty(['4:5', '1:1', '9:16'], (analysis, aspect) => {
      const { w, h } = chooseCrop(analysis, aspect);
      expect((w * analysis.width) / (h * analysis.height)).toBeCloseTo(getAspectRatio(aspect), 6);
    }));

  test('a carousel crop is as large as the image allows', () =>
    checkProperty(['4:5', '1:1'], (analysis, aspect) => {
      const { w, h } = chooseCrop(analysis, aspect);
      expect(Math.max(w, h)).toBe(1);
    }));

  test('the whole image retains the whole subject, and a crop no more', () =>
    checkProperty(['4:5', '1:1', '9:16'], (analysis, aspect) => {
      const retention = getSubjectRetention(
        analysis,
        fitCrop(analysis, aspect, analysis.subjectCenter)
      );
      expect(getSubjectRetention(analysis, { x: 0, y: 0, w: 1, h: 1 })).toBeCloseTo(1);
      expect(retention).toBeGreaterThanOrEqual(0);
      expect(retention).toBeLessThanOrEqual(1);
    }));
});
