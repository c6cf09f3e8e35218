import { exists, hash, readdir, stat, unlink } from '@dr.pogodin/react-native-fs';
import { File, FileMode } from 'expo-file-system';
import type { FileStore } from '@/services/FileStore';
import {
  createParentDirectory,
  getAbsolutePath,
  getFileUri,
  getFreeBytes,
  ROOT_DIRECTORIES,
  toMediaError,
} from './paths';

/** Returns `fallback` if `operation` failed because `absolutePath` does not exist. */
async function runUnlessMissing<Result>(
  absolutePath: string,
  operation: (absolutePath: string) => Promise<Result>,
  fallback: Result
): Promise<Result> {
  try {
    return await operation(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) throw error;
    return fallback;
  }
}

/** react-native-fs reads ranges as base64, and on Android only within the first 2 GiB. */
function readRange(path: string, offset: number, length: number): Uint8Array {
  const handle = new File(getFileUri(path)).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export function createFileStore(): FileStore {
  return {
    async list(directoryPath) {
      const directories = directoryPath ? [getAbsolutePath(directoryPath)] : ROOT_DIRECTORIES;
      const nameLists = directories.map((directory) => runUnlessMissing(directory, readdir, []));
      return (await Promise.all(nameLists)).flat();
    },

    getSize: (path) =>
      runUnlessMissing<number | null>(
        getAbsolutePath(path),
        async (absolutePath) => (await stat(absolutePath)).size,
        null
      ),

    computeHash: (path) => hash(getAbsolutePath(path), 'sha256'),

    async copyRange({ sourcePath, outputPath, offset, length }) {
      try {
        await createParentDirectory(outputPath);
        new File(getFileUri(outputPath)).write(readRange(sourcePath, offset, length));
      } catch (error) {
        throw await toMediaError(error);
      }
    },

    remove: (path) => runUnlessMissing(getAbsolutePath(path), unlink, undefined),
    getFreeBytes,
  };
}
