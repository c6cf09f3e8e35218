import { range } from 'es-toolkit';
import { findHome, isNearHome } from './findHome';
import { shiftDate } from './localDate';

const BERKELEY = { lat: 37.87, lng: -122.27 };
const PARIS = { lat: 48.86, lng: 2.35 };

function buildVisits(location: typeof PARIS | null, dayOffsets: number[]) {
  return dayOffsets.map((offset) => ({ date: shiftDate('2026-01-01', offset), location }));
}

test('home is the area visited in the most weeks, although a trip has more days', () => {
  const visits = [...buildVisits(PARIS, range(14, 26)), ...buildVisits(BERKELEY, [0, 30, 60, 90])];
  expect(findHome(visits)).toEqual(BERKELEY);
});

test('a roll that holds only one short trip has no home', () => {
  expect(findHome(buildVisits(PARIS, [0, 1, 2, 3]))).toBeNull();
});

test('visits without coordinates are ignored', () => {
  expect(findHome(buildVisits(null, [0, 30, 60]))).toBeNull();
});

test('a neighboring town is near home and another country is not', () => {
  expect(isNearHome({ lat: 37.8, lng: -122.27 }, BERKELEY)).toBe(true);
  expect(isNearHome(PARIS, BERKELEY)).toBe(false);
});
