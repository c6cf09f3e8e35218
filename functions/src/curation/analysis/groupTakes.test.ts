import { drawCircles, renderSvg } from '@dev/testing/drawTestImage';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { analyzeImage } from './analyzeImage';
import { groupTakes } from './groupTakes';
import { getSimilarity } from './similarity';

const SCENE = drawCircles(1);

async function createItem(id: string, image: Buffer | Promise<Buffer>, hash: string | null = null) {
  return { id, hash, analysis: await analyzeImage(await image) };
}

function listGroups(items: Awaited<ReturnType<typeof createItem>>[]): string[][] {
  return groupTakes(items).map((group) =>
    group.map(({ item, isCopy }) => (isCopy ? `${item.id} (copy)` : item.id))
  );
}

function drawScenes(count: number) {
  return Promise.all(
    range(count).map((index) => createItem(`scene-${index}`, renderSvg(drawCircles(index + 10))))
  );
}

test('no items give no groups', () => {
  expect(groupTakes([])).toEqual([]);
});

test('acceptance check 4: three identical photos are one picture and two copies', async () => {
  const items = await Promise.all(
    ['a', 'b', 'c'].map((id) => createItem(id, renderSvg(SCENE), 'hash'))
  );
  expect(listGroups(items)).toEqual([['a', 'b (copy)', 'c (copy)']]);
});

test('a resized, recompressed photo is a copy', async () => {
  const original = await sharp(await renderSvg(SCENE))
    .resize(1568)
    .toBuffer();
  const resaved = sharp(original).resize(800).jpeg({ quality: 55 }).toBuffer();
  const groups = groupTakes([await createItem('a', original), await createItem('b', resaved)]);
  expect(groups.map((group) => group.map(({ isCopy }) => isCopy))).toEqual([[false, true]]);
});

test('C5: two takes that differ only by a smile are retakes, not copies', async () => {
  const face = `${SCENE}<circle cx="256" cy="180" r="40" fill="#e0b090"/>`;
  const smile = '<path d="M244 196 q12 10 24 0" stroke="#622" stroke-width="3" fill="white"/>';
  const items = [
    await createItem('a', renderSvg(face)),
    await createItem('b', renderSvg(face + smile)),
  ];
  expect(listGroups(items).map((ids) => ids.sort())).toEqual([['a', 'b']]);
});

test.each([
  ['shifted', 'translate(45 -20)'],
  ['zoomed', 'translate(-20 -15) scale(1.08)'],
  ['tilted', 'rotate(4 256 192)'],
])('a %s take is a retake', async (_, transform) => {
  const retake = renderSvg(`${SCENE}<g transform="${transform}">${SCENE}</g>`);
  const items = [await createItem('a', renderSvg(SCENE)), await createItem('b', retake)];
  expect(listGroups(items).map((ids) => ids.sort())).toEqual([['a', 'b']]);
});

test('the sharpest take comes first', async () => {
  const crisp = await renderSvg(`${SCENE}<g transform="translate(12 0)">${SCENE}</g>`);
  const soft = sharp(await renderSvg(SCENE))
    .blur(1)
    .toBuffer();
  const items = [await createItem('soft', soft), await createItem('crisp', crisp)];
  expect(listGroups(items)).toEqual([['crisp', 'soft']]);
});

test('a slow pan does not chain into one group', async () => {
  const size = { width: 1400, height: 384 };
  const panorama = await renderSvg(drawCircles(2, size), size);
  const frames = await Promise.all(
    range(0, 880, 60).map((left) =>
      createItem(
        `${left}`,
        sharp(panorama).extract({ left, top: 0, width: 512, height: 384 }).toBuffer()
      )
    )
  );
  const groups = listGroups(frames).map((ids) => ids.map(Number));
  expect(groups.length).toBeLessThan(frames.length);
  for (const offsets of groups)
    expect(Math.max(...offsets) - Math.min(...offsets)).toBeLessThan(512);
});

test('a long burst is one group', async () => {
  const frames = await Promise.all(
    range(24).map((index) =>
      createItem(`${index}`, renderSvg(`${SCENE}<circle cx="${100 + index * 8}" cy="190" r="20"/>`))
    )
  );
  expect(listGroups(frames)).toHaveLength(1);
});

test('finds a copy far from its original, among distinct scenes of the same colors', async () => {
  const original = await renderSvg(SCENE);
  const resaved = sharp(original).jpeg({ quality: 60 }).toBuffer();
  const items = [
    await createItem('a', original),
    ...(await drawScenes(40)),
    await createItem('b', resaved),
  ];
  const sharedGroups = groupTakes(items).filter((group) => group.length > 1);
  expect(sharedGroups.map((group) => group.map(({ item }) => item.id).sort())).toEqual([
    ['a', 'b'],
  ]);
});

test('similarity is 1 for the same image and low for another', async () => {
  const { analysis } = await createItem('a', renderSvg(SCENE));
  const other = await createItem('b', renderSvg(drawCircles(2)));
  expect(getSimilarity(analysis, { ...analysis })).toBe(1);
  expect(getSimilarity(analysis, other.analysis)).toBeLessThan(0.3);
});
