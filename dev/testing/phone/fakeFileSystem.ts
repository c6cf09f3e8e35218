import { createHash } from 'node:crypto';
import type * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import type { FileHandle, UploadOptions, UploadResult } from 'expo-file-system';

type UploadHandler = (body: Uint8Array, options: UploadOptions) => Promise<UploadResult>;

function createDisk() {
  const handleUpload: UploadHandler = async () => ({ status: 200, body: '', headers: {} });
  return {
    files: new Map<string, Uint8Array>(),
    directories: new Set<string>(),
    freeBytes: 10 ** 10,
    handleUpload,
  };
}

/** The state behind both mocks, keyed by absolute path. */
export const disk = createDisk();

export function resetDisk(): void {
  Object.assign(disk, createDisk());
}

const toPath = (uri: string) => decodeURI(uri.replace('file://', ''));
const listTree = (root: string) =>
  [...disk.files.keys(), ...disk.directories].filter((path) => `${path}/`.startsWith(`${root}/`));

function requireEntry(path: string): void {
  if (listTree(path).length === 0) throw new Error(`ENOENT: ${path}`);
}

export function readFakeFile(uri: string): Uint8Array {
  const bytes = disk.files.get(toPath(uri));
  if (!bytes) throw new Error(`ENOENT: ${uri}`);
  return bytes;
}

export function writeFakeFile(uri: string, bytes: Uint8Array): void {
  const path = toPath(uri);
  requireEntry(path.slice(0, path.lastIndexOf('/')));
  if (bytes.length > disk.freeBytes) throw new Error(`ENOSPC: ${uri}`);
  disk.files.set(path, bytes);
}

/** Like the library, it rejects for a missing path. */
export const reactNativeFsMock = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/My Documents',
  exists: async (path) => listTree(path).length > 0,
  getFSInfo: async () => ({
    freeSpace: disk.freeBytes,
    totalSpace: 10 ** 11,
    freeSpaceEx: 0,
    totalSpaceEx: 0,
  }),
  hash: async (path, algorithm) => createHash(algorithm).update(readFakeFile(path)).digest('hex'),
  mkdir: async (path) => void disk.directories.add(path),
  async readdir(directory) {
    requireEntry(directory);
    const names = listTree(directory).map((path) => path.slice(directory.length).split('/')[1]);
    return [...new Set(names)].filter((name) => name !== undefined);
  },
  stat: async (path) => ({ size: readFakeFile(path).length }) as ReactNativeFs.StatResultT,
  async unlink(root) {
    requireEntry(root);
    for (const path of listTree(root)) {
      disk.files.delete(path);
      disk.directories.delete(path);
    }
  },
} satisfies Partial<typeof ReactNativeFs>;

class FakeFile {
  constructor(private readonly uri: string) {}

  get exists() {
    return disk.files.has(toPath(this.uri));
  }

  open(): Pick<FileHandle, 'offset' | 'readBytes' | 'close'> {
    const bytes = readFakeFile(this.uri);
    const handle = {
      offset: 0,
      readBytes: (length: number) => bytes.slice(handle.offset, handle.offset + length),
      close() {},
    };
    return handle;
  }

  write(bytes: Uint8Array) {
    writeFakeFile(this.uri, bytes);
  }

  createUploadTask(_url: string, options: UploadOptions) {
    return { uploadAsync: () => disk.handleUpload(readFakeFile(this.uri), options), release() {} };
  }
}

export const expoFileSystemMock = { File: FakeFile, FileMode: { ReadOnly: 'r' } };
