import { createHash } from 'node:crypto';
import type { FileStore } from '@/services/FileStore';
import type { MediaProcessor } from '@/services/MediaProcessor';

const FILE_BYTES = 300_000;
const FREE_BYTES = 64e9;

/** A file store that records only sizes, and a processor that writes to it without decoding. */
export function createMemoryMedia(): { files: FileStore; mediaProcessor: MediaProcessor } {
  const sizesByPath = new Map<string, number>();
  const getPrefix = (directoryPath: string) => (directoryPath ? `${directoryPath}/` : '');
  const findPaths = (prefix: string) =>
    [...sizesByPath.keys()].filter((path) => path.startsWith(prefix));

  const files: FileStore = {
    async list(directoryPath) {
      const prefix = getPrefix(directoryPath);
      return [
        ...new Set(findPaths(prefix).map((path) => path.slice(prefix.length).replace(/\/.*/, ''))),
      ];
    },
    getSize: async (path) => sizesByPath.get(path) ?? null,
    computeHash: async (path) => createHash('sha256').update(path).digest('hex'),
    copyRange: async ({ outputPath, length }) => void sizesByPath.set(outputPath, length),
    async remove(path) {
      for (const match of [path, ...findPaths(getPrefix(path))]) sizesByPath.delete(match);
    },
    getFreeBytes: async () => FREE_BYTES,
  };

  const writeFile = async ({ outputPath }: { outputPath: string }) =>
    void sizesByPath.set(outputPath, FILE_BYTES);
  const writeImage = (request: { outputPath: string }) =>
    writeFile(request).then(() => ({ width: 1568, height: 1176 }));

  return {
    files,
    mediaProcessor: {
      resizePhoto: writeImage,
      extractKeyframe: writeImage,
      cropPhoto: writeFile,
      cropVideo: writeFile,
      transcodeVideo: writeFile,
    },
  };
}
