import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ObjectStore } from '@functions/media/ObjectStore';
import { ignoreMissing } from '../device/fileSystem';
import { resolveInside } from '../device/resolveInside';

/** Keys start with a user id, which never starts with a dot. */
const PARTIAL_DIRECTORY = '.partial';

/** Stores each object as a file. As in S3, a reader never sees a partly written object. */
export function createDirectoryObjectStore(rootDirectory: string): ObjectStore {
  async function listDirectory(keyPrefix: string): ReturnType<ObjectStore['list']> {
    const directory = path.join(rootDirectory, keyPrefix);
    const entries = await ignoreMissing(readdir(directory, { withFileTypes: true }));
    const objects = (entries ?? []).map(async (entry) => {
      const key = keyPrefix + entry.name;
      if (key === PARTIAL_DIRECTORY) return [];
      if (entry.isDirectory()) return listDirectory(`${key}/`);
      const stats = await ignoreMissing(stat(resolveInside(rootDirectory, key)));
      return stats ? [{ key, size: stats.size, modifiedAt: stats.mtime.getTime() }] : [];
    });
    return (await Promise.all(objects)).flat();
  }

  return {
    async put(key, body) {
      const file = resolveInside(rootDirectory, key);
      const partialFile = path.join(rootDirectory, PARTIAL_DIRECTORY, randomUUID());
      await mkdir(path.dirname(partialFile), { recursive: true });
      await writeFile(partialFile, body);
      await mkdir(path.dirname(file), { recursive: true });
      await rename(partialFile, file);
    },
    get: (key) => ignoreMissing(readFile(resolveInside(rootDirectory, key))),
    async list(prefix) {
      const objects = await listDirectory(prefix.slice(0, prefix.lastIndexOf('/') + 1));
      return objects.filter(({ key }) => key.startsWith(prefix));
    },
    async remove(keys) {
      await Promise.all(keys.map((key) => rm(resolveInside(rootDirectory, key), { force: true })));
    },
  };
}
