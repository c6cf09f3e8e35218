import type { Coordinates } from '@domain/coordinates';
import type { SceneName } from './drawScene';

export interface Place {
  location: Coordinates;
  timeZone: string;
  /** Successive photos of the place cycle through these. */
  scenes: SceneName[];
}

/** Each kind after `photo` is derived from the moment's latest `photo`, or is a document. */
export type ShotKind = 'photo' | 'retake' | 'copy' | 'blurred' | 'dark' | 'receipt' | 'screenshot';

export interface PlannedMoment {
  daysAgo: number;
  startHour: number;
  place: Place;
  shots: ShotKind[];
}

function definePlace(lat: number, lng: number, timeZone: string, scenes: SceneName[]): Place {
  return { location: { lat, lng }, timeZone, scenes };
}

const PORTUGAL = 'Europe/Lisbon';
const LISBON = definePlace(38.7139, -9.1394, PORTUGAL, ['skyline', 'fields', 'beach']);
const SINTRA = definePlace(38.7975, -9.3904, PORTUGAL, ['lake', 'forest', 'fields', 'ridges']);
const CASCAIS = definePlace(38.6968, -9.4215, PORTUGAL, ['coast', 'beach']);
const LAGOS = definePlace(37.102, -8.6742, PORTUGAL, ['coast', 'beach', 'canyon', 'fields']);
const EVORA = definePlace(38.5714, -7.9135, PORTUGAL, ['fields', 'lake', 'forest', 'ridges']);
const MANTEIGAS = definePlace(40.4028, -7.5398, PORTUGAL, ['ridges', 'lake', 'forest', 'canyon']);
const PORTO = definePlace(41.1456, -8.6109, PORTUGAL, ['skyline', 'coast', 'fields']);
const ZERMATT = definePlace(46.0207, 7.7491, 'Europe/Zurich', ['ridges', 'forest', 'lake']);
const INTERLAKEN = definePlace(46.6863, 7.8632, 'Europe/Zurich', ['lake', 'fields', 'ridges']);
const MOAB = definePlace(38.5733, -109.5498, 'America/Denver', ['desert', 'canyon', 'dunes']);
const PAGE = definePlace(36.9147, -111.4558, 'America/Phoenix', ['canyon', 'dunes', 'desert']);

/** `extraShots` follow the first photo of the moment. */
function defineMoment(
  daysAgo: number,
  startHour: number,
  place: Place,
  photoCount: number,
  extraShots: ShotKind[] = []
): PlannedMoment {
  const laterPhotos = Array<ShotKind>(photoCount - 1).fill('photo');
  return { daysAgo, startHour, place, shots: ['photo', ...extraShots, ...laterPhotos] };
}

const HOME_DAYS_AGO = [19, 27, 38, 49, 72, 85, 99, 113, 128, 160];

/** The roll of someone who lives in Lisbon, oldest first. */
export const ITINERARY: PlannedMoment[] = [
  ...HOME_DAYS_AGO.map((daysAgo, index) =>
    defineMoment(daysAgo, 9 + index, LISBON, 1 + (index % 2))
  ),

  defineMoment(143, 17, MOAB, 5),
  defineMoment(142, 16, MOAB, 4, ['retake']),
  defineMoment(141, 15, PAGE, 5),

  defineMoment(61, 11, INTERLAKEN, 5),
  defineMoment(60, 8, ZERMATT, 5, ['blurred']),
  defineMoment(59, 16, ZERMATT, 4),

  defineMoment(12, 18, PORTO, 4, ['dark']),
  defineMoment(10, 9, MANTEIGAS, 6, ['retake', 'blurred']),
  defineMoment(8, 20, LISBON, 1, ['screenshot']),
  defineMoment(6, 12, EVORA, 4, ['copy', 'receipt']),
  defineMoment(4, 15, LAGOS, 7, ['retake', 'retake']),
  defineMoment(2, 8, LISBON, 3, ['blurred']),
  defineMoment(1, 10, SINTRA, 7, ['retake']),
  defineMoment(1, 17, CASCAIS, 4, ['retake', 'dark']),
].sort((first, second) => second.daysAgo - first.daysAgo);
