import { disk, readFakeFile, resetDisk, writeFakeFile } from '@dev/testing/phone/fakeFileSystem';
import { testOnAndroid, testOnIos } from '@dev/testing/phone/platformTests';
import type { UploadOptions } from 'expo-file-system';
import Share from 'react-native-share';
import { createFileStore } from './createFileStore';
import { createFileUploader } from './createFileUploader';
import { createSharing } from './createSharing';
import { createParentDirectory, getFileUri } from './paths';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('@dev/testing/phone/fakeFileSystem').reactNativeFsMock
);
jest.mock(
  'expo-file-system',
  () => require('@dev/testing/phone/fakeFileSystem').expoFileSystemMock
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const files = createFileStore();
const readText = (path: string) => Buffer.from(readFakeFile(getFileUri(path))).toString();

async function writeText(path: string, text: string) {
  await createParentDirectory(path);
  writeFakeFile(getFileUri(path), Buffer.from(text));
}

beforeEach(resetDisk);

describe('the file store', () => {
  const range = { sourcePath: 'uploads/video', outputPath: 'chunks/1', offset: 2, length: 3 };

  test('only exports are in the directory that the system purges', async () => {
    await writeText('uploads/video.mp4', 'a');
    await writeText('exports/1/01.jpg', 'b');
    expect([...disk.files.keys()]).toEqual([
      '/My Documents/temporary/uploads/video.mp4',
      '/cache/temporary/exports/1/01.jpg',
    ]);
  });

  test('removing each entry of the root removes every file', async () => {
    await writeText('uploads/video.mp4', 'a');
    await writeText('exports/1/01.jpg', 'b');
    await Promise.all((await files.list('')).map(files.remove));
    expect(disk.files.size).toBe(0);
  });

  test('a missing path is no error', async () => {
    const results = [files.list('uploads'), files.getSize('uploads/a'), files.remove('uploads/a')];
    expect(await Promise.all(results)).toEqual([[], null, undefined]);
  });

  test('a range is copied into a new directory', async () => {
    await writeText(range.sourcePath, 'abcdefg');
    await files.copyRange(range);
    expect(readText(range.outputPath)).toBe('cde');
  });

  test('U5: a copy onto a full disk is storage-full', async () => {
    await writeText(range.sourcePath, 'abcdefg');
    disk.freeBytes = 0;
    await expect(files.copyRange(range)).rejects.toMatchObject({ reason: 'storage-full' });
  });

  test('the hash is SHA-256', async () => {
    await writeText('uploads/a', 'abc');
    expect(await files.computeHash('uploads/a')).toMatch(/^ba7816bf8f01cfea/);
  });
});

describe('the uploader', () => {
  const request = {
    url: 'https://media.test/chunk',
    headers: { Authorization: 'Bearer token' },
    path: 'uploads/a',
    isBackgroundTransfer: false,
    signal: new AbortController().signal,
  };

  test.each([
    [true, 'background'],
    [false, 'foreground'],
  ])(
    'isBackgroundTransfer=%s puts in the %s session',
    async (isBackgroundTransfer, sessionType) => {
      await writeText(request.path, 'abc');
      let sentOptions: UploadOptions | undefined;
      disk.handleUpload = async (_, options) => {
        sentOptions = options;
        return { status: 200, body: '', headers: {} };
      };
      await createFileUploader().upload({ ...request, isBackgroundTransfer });
      const { headers, signal } = request;
      expect(sentOptions).toMatchObject({ httpMethod: 'PUT', sessionType, headers, signal });
    }
  );

  test('a refusal resolves with its status, after the progress', async () => {
    await writeText(request.path, 'abc');
    disk.handleUpload = async ({ length }, { onProgress }) => {
      onProgress?.({ bytesSent: length, totalBytes: length });
      return { status: 413, body: 'too-large', headers: {} };
    };
    const progress: number[] = [];
    const onProgress = (sentBytes: number) => progress.push(sentBytes);
    const response = await createFileUploader().upload({ ...request, onProgress });
    expect({ response, progress }).toEqual({
      response: { status: 413, body: 'too-large' },
      progress: [3],
    });
  });

  test('a missing file never reaches the session', async () => {
    await expect(createFileUploader().upload(request)).rejects.toThrow('path=uploads/a');
  });
});

describe('sharing', () => {
  const openSheet = jest.mocked(Share.open);

  test.each([
    [['exports/01.jpg'], { url: 'file:///cache/temporary/exports/01.jpg' }],
    [
      ['exports/01.jpg', 'exports/02.mp4'],
      { urls: ['01.jpg', '02.mp4'].map((name) => `file:///cache/temporary/exports/${name}`) },
    ],
  ])('%j is shared in order and without text', async (paths, expectedContent) => {
    openSheet.mockResolvedValue({ success: true, message: '' });
    expect(await createSharing().shareFiles(paths)).toBe('shared');
    expect(openSheet).toHaveBeenLastCalledWith({ ...expectedContent, failOnCancel: false });
  });

  testOnIos('a dismissed sheet is cancelled', async () => {
    openSheet.mockResolvedValue({ success: false, dismissedAction: true, message: '' });
    expect(await createSharing().shareFiles(['exports/01.jpg'])).toBe('cancelled');
  });

  testOnAndroid('a share to an app that sets no activity result is shared', async () => {
    openSheet.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });
    expect(await createSharing().shareFiles(['exports/01.jpg'])).toBe('shared');
  });
});
