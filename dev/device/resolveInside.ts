import path from 'node:path';

/** Returns the absolute path of `relativePath`. Throws if it leaves `rootDirectory`. */
export function resolveInside(rootDirectory: string, relativePath: string): string {
  const absolutePath = path.resolve(rootDirectory, relativePath);
  if (path.relative(rootDirectory, absolutePath).split(path.sep)[0] === '..') {
    throw new Error(`Path "${relativePath}" is outside the root directory`);
  }
  return absolutePath;
}
