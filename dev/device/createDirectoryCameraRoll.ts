import { stat } from 'node:fs/promises';
import { DAY_MS, getLocalDate } from '@domain/localDate';
import { format, subDays } from 'date-fns';
import { once } from 'es-toolkit';
import PQueue from 'p-queue';
import type { CameraRoll, CameraRollItem, CaptureDetails, ItemOrigin } from '@/services/CameraRoll';
import { MediaError } from '@/services/MediaProcessor';
import { EMPTY_METADATA } from './FileMetadata';
import { isFfmpegInstalled } from './ffmpeg';
import { ignoreMissing } from './fileSystem';
import { findMediaFiles, type MediaFile } from './findMediaFiles';
import { readPhotoMetadata } from './readPhotoMetadata';
import { readVideoMetadata } from './readVideoMetadata';
import { resolveInside } from './resolveInside';

const READ_CONCURRENCY = 8;
const SCREENSHOT_PATH_PATTERN = /screen[ _-]?(shot|recording)/i;
const MESSAGING_PATH_PATTERN = /(^|\/)(whatsapp[^/]*|telegram|signal|messenger|downloads?)\//i;
const EXPORT_PATH_PATTERN = /(^|\/)Dayroll\//;

export interface DirectoryCameraRoll extends Pick<CameraRoll, 'listItems' | 'readDetails'> {
  /** Returns the absolute path of an asset, whether or not the file exists. */
  getFilePath(localId: string): string;
}

interface Options {
  directory: string;
  /** Moves capture dates by whole days so that the newest is the day before `now`. */
  shiftDates?: boolean;
  now?: number;
}

interface Entry {
  item: CameraRollItem;
  details: CaptureDetails;
}

function getOrigin(localId: string, isScreenshot: boolean): ItemOrigin {
  if (isScreenshot || SCREENSHOT_PATH_PATTERN.test(localId)) return 'screenshot';
  if (EXPORT_PATH_PATTERN.test(localId)) return 'export';
  return MESSAGING_PATH_PATTERN.test(localId) ? 'messaging' : 'camera';
}

async function readEntry(file: string, mediaFile: MediaFile, modifiedAt: number): Promise<Entry> {
  const readMetadata = mediaFile.kind === 'photo' ? readPhotoMetadata : readVideoMetadata;
  // A phone lists a damaged file too; it fails when its pixels are read.
  const metadata = await readMetadata(file).catch(() => EMPTY_METADATA);
  const { capturedAt, width, height, durationSec, location, utcOffsetMinutes } = metadata;
  const origin = getOrigin(mediaFile.localId, metadata.isScreenshot);
  return {
    item: { ...mediaFile, origin, capturedAt, modifiedAt, width, height, durationSec },
    details: { location, utcOffsetMinutes },
  };
}

function compareNewestFirst({ item: first }: Entry, { item: second }: Entry): number {
  const difference =
    (second.capturedAt ?? second.modifiedAt) - (first.capturedAt ?? first.modifiedAt);
  return difference || (first.localId < second.localId ? 1 : -1);
}

function getShiftMs(sortedEntries: Entry[], now: number): number {
  const newest = sortedEntries.find(({ item }) => item.capturedAt !== null);
  if (!newest?.item.capturedAt) return 0;
  const newestDate = getLocalDate({
    takenAt: newest.item.capturedAt,
    utcOffsetMinutes: newest.details.utcOffsetMinutes ?? 0,
  });
  const yesterday = format(subDays(now, 1), 'yyyy-MM-dd');
  return Math.round((Date.parse(yesterday) - Date.parse(newestDate)) / DAY_MS) * DAY_MS;
}

/** Lists a directory tree as a phone lists its library. A request for the first page rescans. */
export function createDirectoryCameraRoll(options: Options): DirectoryCameraRoll {
  const { directory, shiftDates = false, now = Date.now() } = options;
  const queue = new PQueue({ concurrency: READ_CONCURRENCY });
  const entries = new Map<string, Entry>();
  const canReadVideos = once(() => {
    if (isFfmpegInstalled()) return true;
    console.warn('ffmpeg is not installed, so the camera roll leaves out videos.');
    return false;
  });
  let listing: Promise<CameraRollItem[]> | undefined;
  let shiftMs = shiftDates ? undefined : 0;

  const getFilePath = (localId: string) => resolveInside(directory, localId);

  async function loadEntry(mediaFile: MediaFile): Promise<Entry[]> {
    const file = getFilePath(mediaFile.localId);
    const stats = await ignoreMissing(stat(file));
    if (!stats) return [];
    const modifiedAt = Math.floor(stats.mtimeMs);
    const cachedEntry = entries.get(mediaFile.localId);
    if (cachedEntry?.item.modifiedAt === modifiedAt) return [cachedEntry];
    return [await readEntry(file, mediaFile, modifiedAt)];
  }

  async function scanDirectory(): Promise<CameraRollItem[]> {
    const tasks = (await findMediaFiles(directory))
      .filter(({ kind }) => kind === 'photo' || canReadVideos())
      .map((mediaFile) => () => loadEntry(mediaFile));
    const scanned = (await queue.addAll(tasks, { throwOnTimeout: true })).flat();
    entries.clear();
    for (const entry of scanned) entries.set(entry.item.localId, entry);

    // The shift is fixed by the first scan, so that a new file moves no other file's date.
    const offsetMs = shiftMs ?? getShiftMs(scanned.sort(compareNewestFirst), now);
    shiftMs = offsetMs;
    return scanned
      .map(({ item, details }) => ({
        item: { ...item, capturedAt: item.capturedAt === null ? null : item.capturedAt + offsetMs },
        details,
      }))
      .sort(compareNewestFirst)
      .map(({ item }) => item);
  }

  return {
    getFilePath,

    async listItems({ offset, limit }) {
      if (offset === 0 || !listing) listing = scanDirectory();
      return (await listing).slice(offset, offset + limit);
    },

    async readDetails(localId) {
      listing ??= scanDirectory();
      await listing;
      const entry = entries.get(localId);
      if (!entry) throw new MediaError('missing', `No asset has localId "${localId}"`);
      return entry.details;
    },
  };
}
