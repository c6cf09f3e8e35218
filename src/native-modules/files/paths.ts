import { MEBIBYTE } from '@domain/uploadLimits';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  getFSInfo,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { MediaError } from '@/services/MediaProcessor';

/** The system does not purge this directory, so a transcoded video lasts until its upload ends. */
const DURABLE_ROOT = `${DocumentDirectoryPath}/temporary`;
/** On Android, react-native-share can give other apps only files in the cache directory. */
const SHAREABLE_ROOT = `${CachesDirectoryPath}/temporary`;
const SHAREABLE_PATH_PATTERN = /^exports(\/|$)/;

export const ROOT_DIRECTORIES = [DURABLE_ROOT, SHAREABLE_ROOT];

/** The libraries have no common code for a full disk, so a failure below this counts as one. */
const FULL_STORAGE_BYTES = 50 * MEBIBYTE;

/** Resolves a `FileStore` path. */
export function getAbsolutePath(path: string): string {
  return `${SHAREABLE_PATH_PATTERN.test(path) ? SHAREABLE_ROOT : DURABLE_ROOT}/${path}`;
}

export function getFileUri(path: string): string {
  return `file://${encodeURI(getAbsolutePath(path))}`;
}

export function createParentDirectory(path: string): Promise<void> {
  const directory = getAbsolutePath(path).replace(/\/[^/]*$/, '');
  return mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
}

export async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

/** Classifies a failure to write a file. Call it before the partial file is removed. */
export async function toMediaError(error: unknown): Promise<MediaError> {
  if (error instanceof MediaError) return error;
  const isStorageFull = (await getFreeBytes()) < FULL_STORAGE_BYTES;
  return new MediaError(isStorageFull ? 'storage-full' : 'unreadable', String(error));
}
