import type { Coordinates } from '@domain/coordinates';
import { range } from 'es-toolkit';
import { labelPlaces } from './labelPlaces';

const EIFFEL_TOWER = { lat: 48.858, lng: 2.294 };
const NOTRE_DAME = { lat: 48.853, lng: 2.35 };

function labelCentroids(...centroids: (Coordinates | null)[]) {
  return labelPlaces(centroids.map((centroid) => ({ centroid, existingLabel: null })));
}

test.each([
  ['Paris', 48.858, 2.294],
  ['Rome', 41.89, 12.492],
  ['Barcelona', 41.403, 2.174],
  ['New York City', 40.758, -73.985],
  ['San Jose', 37.335, -121.89],
  ['Oakland', 37.804, -122.27],
  ['Tokyo', 35.659, 139.7],
  ['London', 51.514, -0.098],
  ['San Francisco', 37.808, -122.41],
  ['Berkeley', 37.87, -122.27],
  ['Yosemite Valley', 37.73, -119.56],
  ['Yellowstone', 44.46, -110.83],
  ['Zion', 37.25, -112.95],
  ['Near Jackson', 43.52, -110.65],
])('the label is %s at %d, %d', async (expectedLabel, lat, lng) => {
  expect(await labelCentroids({ lat, lng })).toEqual([expectedLabel]);
});

test('a place without coordinates has no label', async () => {
  expect(await labelCentroids(null)).toEqual([null]);
});

test('two visits to one place share its label', async () => {
  expect(await labelCentroids(NOTRE_DAME, NOTRE_DAME)).toEqual(['Paris', 'Paris']);
});

test('a second place in one city is named by its district', async () => {
  const labels = await labelCentroids({ lat: 51.5, lng: -0.125 }, { lat: 51.54, lng: -0.143 });
  expect(labels).toEqual(['London', 'Camden Town']);
});

test('a second place without a listed district is named by its direction', async () => {
  expect(await labelCentroids(NOTRE_DAME, EIFFEL_TOWER)).toEqual(['Paris', 'Paris, west side']);
});

test('a second place in a landmark is named by its direction from a town', async () => {
  const labels = await labelCentroids({ lat: 44.52, lng: -110.84 }, { lat: 44.46, lng: -110.83 });
  expect(labels).toEqual(['Yellowstone', 'South-east of West Yellowstone']);
});

test('places near one remote town never share a label', async () => {
  const centroids = range(12).map((index) => ({ lat: 44.4 + index * 0.02, lng: -110.6 }));
  expect(new Set(await labelCentroids(...centroids)).size).toBe(12);
});

test('a place keeps the label of its posts when an earlier place appears', async () => {
  const [newLabel, existingLabel] = await labelPlaces([
    { centroid: NOTRE_DAME, existingLabel: null },
    { centroid: EIFFEL_TOWER, existingLabel: 'Paris' },
  ]);
  expect(existingLabel).toBe('Paris');
  expect(newLabel).not.toBe('Paris');
});
