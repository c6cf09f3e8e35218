import { shiftDate } from '@domain/localDate';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { detectTrips } from './detectTrips';
import { groupRollDays } from './RollDay';

const FIRST_DATE = '2024-01-01';
const LISBON = { lat: 38.71, lng: -9.14 };
const PORTO = { lat: 41.15, lng: -8.61 };
const BERLIN = { lat: 52.52, lng: 13.4 };

/** A visit is a day number and a location; those of one day are in time order. */
const buildStay = (location, dayNumbers) => dayNumbers.map((dayNumber) => [dayNumber, location]);
const HOME_VISITS = buildStay(LISBON, [...range(0, 90, 10), ...range(140, 300, 10)]);

function listRanges(visits) {
  const assets = sortBy(visits, [([dayNumber]) => dayNumber])
    .map(([dayNumber, location]) => ({ date: shiftDate(FIRST_DATE, dayNumber), location }))
    .reverse();
  const getDayNumber = (date) => (Date.parse(date) - Date.parse(FIRST_DATE)) / 86_400_000;
  return detectTrips(groupRollDays(assets)).map(({ rangeStart, rangeEnd }) =>
    [rangeStart, rangeEnd].map(getDayNumber)
  );
}

test.each([
  ['a weekend away is a trip', buildStay(PORTO, [100, 101]), [[100, 101]]],
  ['a day out is no trip', buildStay(PORTO, [100, 100]), []],
  ['two days without photos keep a trip whole', buildStay(PORTO, [100, 103]), [[100, 103]]],
  ['three days without photos end a trip', buildStay(PORTO, [100, 101, 105]), [[100, 101]]],
  [
    'photos without coordinates keep a trip whole',
    [...buildStay(PORTO, [100, 106]), ...buildStay(null, [102, 104])],
    [[100, 106]],
  ],
  ['photos without coordinates are no trip', buildStay(null, [100, 101, 102]), []],
  [
    'a day at home separates two trips',
    [...buildStay(PORTO, [100, 101, 103, 104]), [102, LISBON]],
    [
      [100, 101],
      [103, 104],
    ],
  ],
  [
    'two days out with a night at home are no trip',
    [
      [100, PORTO],
      [100, LISBON],
      [101, PORTO],
    ],
    [],
  ],
  [
    'the days of leaving and returning belong to the trip',
    [
      [100, LISBON],
      [100, PORTO],
      [101, PORTO],
      [101, LISBON],
    ],
    [[100, 101]],
  ],
  ['a six-week stay is a trip', buildStay(BERLIN, range(90, 132)), [[90, 131]]],
])('%s', (_, visits, expectedRanges) => {
  expect(listRanges([...HOME_VISITS, ...visits])).toEqual(expectedRanges);
});

test('the years at a former home are no trip, and a later visit there is', () => {
  const visits = [
    ...buildStay(BERLIN, [...range(0, 500, 2), 1001, 1002]),
    ...buildStay(LISBON, range(500, 1500, 5)),
  ];
  expect(listRanges(visits)).toEqual([[1001, 1002]]);
});

test('a roll that holds only one trip lists it', () => {
  expect(listRanges(buildStay(PORTO, [0, 1, 2]))).toEqual([[0, 2]]);
});

test('trips never overlap, and never hold a day spent wholly at home', () => {
  const visit = fc.tuple(fc.integer({ min: 100, max: 125 }), fc.constantFrom(LISBON, PORTO, null));
  fc.assert(
    fc.property(fc.array(visit, { maxLength: 40, size: 'max' }), (visits) => {
      const listDays = (place) => visits.filter(([, at]) => at === place).map(([day]) => day);
      const homeDays = listDays(LISBON).filter((day) => !listDays(PORTO).includes(day));
      const ranges = listRanges([...HOME_VISITS, ...visits]);
      const tripDays = ranges.flatMap(([start, end]) => range(start, end + 1));
      expect(new Set(tripDays).size).toBe(tripDays.length);
      expect(tripDays.filter((day) => homeDays.includes(day))).toEqual([]);
    }),
    { seed: 7 }
  );
});
