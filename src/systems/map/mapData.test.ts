import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { getVisibleBounds } from './camera';
import { chooseLocatorZoom, measureOutlineLength } from './chooseLocatorZoom';
import { listTownLabels } from './listTownLabels';
import { loadTileSection } from './loadTile';
import { projectLocation } from './projection';
import { listTiles } from './tileGrid';

const DATA_DIRECTORY = path.resolve(__dirname, '../../../assets/map');
const SIZE = { width: 390, height: 780 };
const LOCATOR_SIZE = { width: 104, height: 50 };
const GENEVA = { lat: 46.2, lng: 6.15 };

const getBounds = (location, zoom) =>
  getVisibleBounds({ ...projectLocation(location), zoom }, SIZE);
const listNames = (location, zoom, pins = []) =>
  listTownLabels(getBounds(location, zoom), zoom, pins).map(({ name }) => name);
const listLayers = (location, zoom) =>
  listTiles(getBounds(location, zoom), zoom).flatMap((address) =>
    Object.keys(loadTileSection(address).tile)
  );

test('the bundled data is at most 8 MB', () => {
  const getSize = (name) => statSync(path.join(DATA_DIRECTORY, name)).size;
  expect(sumBy(readdirSync(DATA_DIRECTORY), getSize)).toBeLessThanOrEqual(8_000_000);
});

test('a pack is evaluated only when a tile of it is needed', () => {
  jest.isolateModules(() => {
    jest.doMock('../../../assets/map/0-0-0.json', () => {
      throw new Error('pack=0-0-0 was evaluated');
    });
    const { loadTile } = require('./loadTile');
    expect(loadTile({ zoom: 6, column: 33, row: 22 }).land).toMatch(/^M/);
    expect(() => loadTile({ zoom: 0, column: 0, row: 0 })).toThrow('pack=0-0-0');
  });
  jest.dontMock('../../../assets/map/0-0-0.json');
});

test('the view of Geneva has land, a lake, a river, a border and towns', () => {
  expect(listLayers(GENEVA, 8)).toEqual(
    expect.arrayContaining(['land', 'lakes', 'rivers', 'countryBorders', 'towns'])
  );
});

test('open sea has no layers', () => {
  expect(listLayers({ lat: -45, lng: -130 }, 8)).toEqual([]);
});

test('a small town is labeled only from close up', () => {
  const zermatt = { lat: 46.02, lng: 7.75 };
  expect(listNames(zermatt, 4)).not.toContain('Zermatt');
  expect(listNames(zermatt, 10)).toContain('Zermatt');
});

test('a label gives way to a pin', () => {
  const lisbon = { lat: 38.72, lng: -9.13 };
  expect(listNames(lisbon, 6)).toContain('Lisbon');
  expect(listNames(lisbon, 6, [projectLocation(lisbon)])).not.toContain('Lisbon');
});

test('a view on the antimeridian has the towns of both sides', () => {
  const names = listNames({ lat: -17, lng: -177 }, 5.5).concat(
    listNames({ lat: -17, lng: 180 }, 6)
  );
  expect(names).toEqual(expect.arrayContaining(['Suva', 'Nuku‘alofa']));
});

test('the small map shows a coast or a border anywhere on Earth', () => {
  const locations = fc.record({
    lat: fc.integer({ min: -75, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(locations, (location) => {
      const point = projectLocation(location);
      const zoom = chooseLocatorZoom(point, LOCATOR_SIZE);
      expect(measureOutlineLength(point, zoom, LOCATOR_SIZE)).toBeGreaterThan(0);
    }),
    { seed: 7, numRuns: 40 }
  );
});

test('the small map zooms out further in the desert than on a coast', () => {
  const getZoom = (location) => chooseLocatorZoom(projectLocation(location), LOCATOR_SIZE);
  expect(getZoom({ lat: -25.3, lng: 131 })).toBeLessThan(getZoom({ lat: 55.95, lng: -3.2 }));
});
