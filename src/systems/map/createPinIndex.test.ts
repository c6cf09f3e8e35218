import { buildPost } from '@dev/testing/factories';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { getVisibleBounds, MAX_ZOOM } from './camera';
import { createPinIndex } from './createPinIndex';
import { projectLocation } from './projection';

const SIZE = { width: 390, height: 780 };
const LISBON = { lat: 38.71, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };

const buildPosts = (locations) =>
  locations.map((location, index) => buildPost({ id: `post-${index}`, location }));

const listPinsAround = (index, location, zoom) =>
  index.listPins(getVisibleBounds({ ...projectLocation(location), zoom }, SIZE), zoom);

test('posts without a location get no pin', () => {
  expect(createPinIndex(buildPosts([null]))).toMatchObject({ postCount: 0, bounds: null });
});

test('a cluster splits at its expansion zoom', () => {
  const index = createPinIndex(buildPosts([LISBON, PORTO]));
  const [cluster] = listPinsAround(index, LISBON, 2);
  expect(listPinsAround(index, LISBON, cluster.expansionZoom - 1)).toHaveLength(1);
  expect(listPinsAround(index, LISBON, cluster.expansionZoom)).toHaveLength(2);
});

test('posts that share a point never split, and are listed in order', () => {
  const posts = buildPosts([LISBON, LISBON, { lat: 38.712, lng: -9.141 }]);
  const index = createPinIndex(posts);
  const [pin] = listPinsAround(index, LISBON, 4);
  expect(pin).toMatchObject({ expansionZoom: null, cover: posts[0] });
  expect(index.listPosts(pin)).toEqual(posts);
});

test.each([179.99, -179.99])('neighbors across the antimeridian cluster, seen from %d', (lng) => {
  const index = createPinIndex(buildPosts([179.9, -179.9].map((lng) => ({ lat: -16.8, lng }))));
  expect(listPinsAround(index, { lat: -16.8, lng }, 5)).toMatchObject([{ postCount: 2 }]);
});

test('every post is in exactly one pin of each copy of the world', () => {
  const locations = fc.record({
    lat: fc.double({ min: -80, max: 80, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(
      fc.array(locations),
      fc.nat(MAX_ZOOM),
      fc.integer({ min: -2, max: 2 }),
      (list, zoom, worldIndex) => {
        const index = createPinIndex(buildPosts(list));
        const left = worldIndex + 0.123456;
        const pins = index.listPins({ left, right: left + 1, top: 0, bottom: 1 }, zoom);
        const ids = pins.flatMap((pin) => index.listPosts(pin).map(({ id }) => id));
        expect([ids.length, new Set(ids).size]).toEqual([list.length, list.length]);
      }
    ),
    { seed: 7 }
  );
});

test('with 5,000 picks, a view holds fewer than 80 pins at every zoom', () => {
  const grid = range(5000).map((n) => ({
    lat: 42 + (n % 70) * 0.1,
    lng: 2 + Math.floor(n / 70) * 0.1,
  }));
  const index = createPinIndex(buildPosts(grid));
  const views = range(2, MAX_ZOOM + 1).map((zoom) =>
    listPinsAround(index, { lat: 45, lng: 5 }, zoom)
  );
  expect(sumBy(views[0], ({ postCount }) => postCount)).toBe(5000);
  expect(Math.max(...views.map((pins) => pins.length))).toBeLessThan(80);
});
