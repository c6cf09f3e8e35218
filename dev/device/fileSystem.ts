import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { MediaError } from '@/services/MediaProcessor';

function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

/** Resolves with null where `operation` rejects because its path does not exist. */
export async function ignoreMissing<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT')) return null;
    throw error;
  }
}

/** Creates the directory of `outputFile`, runs `write`, and leaves no partial file if it fails. */
export async function writeOutputFile<T>(outputFile: string, write: () => Promise<T>): Promise<T> {
  try {
    await mkdir(path.dirname(outputFile), { recursive: true });
    return await write();
  } catch (error) {
    await rm(outputFile, { force: true });
    // sharp and ffmpeg report ENOSPC by its message only.
    if (/no space left on device/i.test(String(error))) {
      throw new MediaError('storage-full', `No space left for ${path.basename(outputFile)}`);
    }
    throw error;
  }
}
