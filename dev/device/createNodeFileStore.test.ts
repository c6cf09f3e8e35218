import { writeFile } from 'node:fs/promises';
import { createNodeFileStore } from './createNodeFileStore';
import { setUpTemporaryDirectory } from './setUpTemporaryDirectory';

const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const getPath = setUpTemporaryDirectory();

test('a copied range keeps exactly its bytes', async () => {
  const files = createNodeFileStore(getPath());
  await writeFile(getPath('source'), '12abc34');

  await files.copyRange({ sourcePath: 'source', outputPath: 'b/chunk', offset: 2, length: 3 });

  expect(await files.list('b')).toEqual(['chunk']);
  expect(await files.getSize('b/chunk')).toBe(3);
  expect(await files.computeHash('b/chunk')).toBe(SHA_256_OF_ABC);
});

test('a missing path is empty and can be removed', async () => {
  const files = createNodeFileStore(getPath());
  await files.remove('missing');
  expect(await files.list('missing')).toEqual([]);
  expect(await files.getSize('missing')).toBeNull();
});

test('refuses a path outside its root', async () => {
  await writeFile(getPath('outside'), 'text');
  const files = createNodeFileStore(getPath('root'));
  await expect(files.getSize('../outside')).rejects.toThrow('outside the root directory');
});
