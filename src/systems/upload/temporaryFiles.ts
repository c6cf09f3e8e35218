import uuid from 'react-native-uuid';
import type { FileStore } from '@/services/FileStore';
import { logFailure } from '@/utils/logFailure';

const DIRECTORY = 'uploads';

/** The path is unique, so an aborted attempt that ends late cannot remove its successor's file. */
export function createTemporaryPath(extension: 'jpg' | 'mp4'): string {
  return `${DIRECTORY}/${uuid.v4()}.${extension}`;
}

/** Never rejects: a file that stays is removed at the next launch. */
export function removeTemporaryFile(files: FileStore, path: string): Promise<void> {
  return files.remove(path).catch(logFailure('Removing a temporary file'));
}

export async function removeTemporaryFiles(files: FileStore, keptPaths: string[] = []) {
  const paths = (await files.list(DIRECTORY)).map((name) => `${DIRECTORY}/${name}`);
  for (const path of paths) {
    if (!keptPaths.includes(path)) await removeTemporaryFile(files, path);
  }
}
