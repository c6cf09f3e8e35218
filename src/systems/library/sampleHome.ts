import type { Coordinates } from '@domain/coordinates';
import { findHome } from '@domain/findHome';
import { DAY_MS } from '@domain/localDate';
import { sortBy, uniqBy } from 'es-toolkit';
import type { CameraRoll } from '@/services/CameraRoll';
import { getPhoneDate } from '@/utils/formatDate';
import { getTakenAt, type IndexEntry } from './IndexEntry';
import { readEntryDetails } from './scanCameraRoll';

const SAMPLE_DAY_COUNT = 90;

/** Infers home from one asset of each of the latest days, which needs no scan of the history. */
export async function sampleHome(
  cameraRoll: CameraRoll,
  entries: IndexEntry[]
): Promise<Coordinates | null> {
  const newestFirst = sortBy(entries, [(entry) => -getTakenAt(entry)]);
  const sample = uniqBy(newestFirst, (entry) => Math.floor(getTakenAt(entry) / DAY_MS));
  const visits = sample.slice(0, SAMPLE_DAY_COUNT).map(async (entry) => ({
    date: getPhoneDate(getTakenAt(entry)),
    location: (entry.details ?? (await readEntryDetails(cameraRoll, entry))).location,
  }));
  return findHome(await Promise.all(visits));
}
