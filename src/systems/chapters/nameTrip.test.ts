import { nameTrip } from './nameTrip';

const HOME = { lat: 37.87, lng: -122.27 };
const LOCATIONS = {
  eiffelTower: [48.858, 2.294],
  montmartre: [48.887, 2.343],
  versailles: [48.804, 2.12],
  rome: [41.89, 12.49],
  florence: [43.77, 11.25],
  siena: [43.32, 11.33],
  pisa: [43.72, 10.4],
  venice: [45.44, 12.33],
  vienna: [48.21, 16.37],
  salzburg: [47.8, 13.04],
  zermatt: [46.02, 7.75],
  zabriskiePoint: [36.42, -116.81],
  seattle: [47.61, -122.33],
  spokane: [47.66, -117.43],
  portland: [45.52, -122.68],
  taveuniEast: [-16.8, -179.9],
  southPacific: [-45, -130],
};

test.each([
  [{ eiffelTower: 10, montmartre: 10, versailles: 4 }, 'Paris'],
  [{ zermatt: 5 }, 'Zermatt'],
  [{ zabriskiePoint: 5 }, 'Death Valley'],
  [{ florence: 10, rome: 12 }, 'Rome and Florence'],
  [{ rome: 12, zermatt: 10 }, 'Rome and Valais'],
  [{ florence: 5, siena: 5, pisa: 5 }, 'Tuscany'],
  [{ florence: 5, rome: 5, venice: 5 }, 'Italy'],
  [{ rome: 7, venice: 7, vienna: 5, salzburg: 5 }, 'Italy and Austria'],
  [{ seattle: 5, spokane: 5, portland: 5 }, 'Washington and Oregon'],
  [{ taveuniEast: 5 }, 'Labasa'],
  [{ southPacific: 5 }, null],
])('%j is named %s', (assetCounts, expectedName) => {
  const stops = Object.entries(assetCounts).map(([name, assetCount]) => {
    const [lat, lng] = LOCATIONS[name];
    return { location: { lat, lng }, assetCount };
  });
  expect(nameTrip(stops, HOME)).toBe(expectedName);
});
