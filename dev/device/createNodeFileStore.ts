import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from '@/services/FileStore';
import { ignoreMissing, writeOutputFile } from './fileSystem';
import { resolveInside } from './resolveInside';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => resolveInside(rootDirectory, path);

  return {
    async list(directoryPath) {
      return (await ignoreMissing(readdir(resolvePath(directoryPath)))) ?? [];
    },

    async getSize(path) {
      return (await ignoreMissing(stat(resolvePath(path))))?.size ?? null;
    },

    async computeHash(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(resolvePath(path))) hash.update(chunk);
      return hash.digest('hex');
    },

    async copyRange({ sourcePath, outputPath, offset, length }) {
      const sourceFile = resolvePath(sourcePath);
      const outputFile = resolvePath(outputPath);
      await writeOutputFile(outputFile, () =>
        pipeline(
          createReadStream(sourceFile, { start: offset, end: offset + length - 1 }),
          createWriteStream(outputFile)
        )
      );
    },

    async remove(path) {
      await rm(resolvePath(path), { recursive: true, force: true });
    },

    async getFreeBytes() {
      await mkdir(rootDirectory, { recursive: true });
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
