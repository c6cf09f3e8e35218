import { type Coordinates, getDistanceKm } from './coordinates';

/**
 * Much-visited areas that people name instead of a town, and that no list of towns contains.
 * Each is an approximate circle.
 */
const LANDMARKS: [name: string, lat: number, lng: number, radiusKm: number][] = [
  ['Acadia', 44.34, -68.26, 14],
  ['Amalfi Coast', 40.63, 14.57, 11],
  ['Bali', -8.45, 115.15, 60],
  ['Big Bend', 29.25, -103.25, 45],
  ['Big Sur', 36.17, -121.68, 34],
  ['Bryce Canyon', 37.59, -112.18, 16],
  ['Cairngorms', 57.08, -3.6, 30],
  ['Cappadocia', 38.64, 34.85, 20],
  ['Cinque Terre', 44.12, 9.71, 7],
  ['Cotswolds', 51.88, -1.8, 17],
  ['Death Valley', 36.45, -117.0, 65],
  ['Denali', 63.45, -150.2, 80],
  ['Dolomites', 46.52, 12.0, 36],
  ['Galápagos', -0.6, -90.5, 170],
  ['Glacier National Park', 48.7, -113.8, 38],
  ['Grand Canyon', 36.12, -112.1, 35],
  ['Grand Teton', 43.79, -110.68, 25],
  ['Great Smoky Mountains', 35.61, -83.49, 22],
  ['Isle of Skye', 57.38, -6.28, 38],
  ['Joshua Tree', 33.95, -116.08, 24],
  ['Kruger', -24.5, 31.55, 65],
  ['Lake Como', 46.0, 9.26, 18],
  ['Lake District', 54.48, -3.08, 27],
  ['Lake Tahoe', 39.09, -120.04, 22],
  ['Lofoten', 68.12, 13.75, 55],
  ['Machu Picchu', -13.16, -72.54, 10],
  ['Maasai Mara', -1.49, 35.14, 32],
  ['Mallorca', 39.62, 2.95, 56],
  ['Maui', 20.8, -156.33, 40],
  ['Milford Sound', -44.65, 167.9, 25],
  ['Monument Valley', 36.98, -110.11, 18],
  ['Mount Rainier', 46.85, -121.75, 20],
  ['Santorini', 36.41, 25.42, 12],
  ['Sequoia', 36.56, -118.7, 25],
  ['Serengeti', -2.4, 34.83, 65],
  ['Snowdonia', 53.0, -3.97, 20],
  ['Tenerife', 28.28, -16.55, 52],
  ['Torres del Paine', -51.03, -73.0, 32],
  ['Uluru', -25.32, 130.95, 30],
  ['Yellowstone', 44.6, -110.55, 55],
  ['Yosemite', 37.82, -119.55, 36],
  ['Zion', 37.27, -113.03, 17],
];

/** Returns the name of the landmark that contains `location`. */
export function findLandmark(location: Coordinates): string | undefined {
  return LANDMARKS.find(
    ([, lat, lng, radiusKm]) => getDistanceKm(location, { lat, lng }) <= radiusKm
  )?.[0];
}
