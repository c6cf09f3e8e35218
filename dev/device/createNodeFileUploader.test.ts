import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { FileUploadRequest } from '@/services/FileUploader';
import { createNodeFileUploader } from './createNodeFileUploader';
import { setUpTemporaryDirectory } from './setUpTemporaryDirectory';

const BODY = Buffer.alloc(300_000, 'dayroll');
const getPath = setUpTemporaryDirectory();
let server: Server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function uploadTo(listener: RequestListener, overrides: Partial<FileUploadRequest> = {}) {
  await writeFile(getPath('body'), BODY);
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createNodeFileUploader(getPath()).upload({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    headers: { 'x-name': 'value' },
    path: 'body',
    isBackgroundTransfer: false,
    signal: new AbortController().signal,
    ...overrides,
  });
}

test('sends the file with its headers and reports progress in steps', async () => {
  const progress: number[] = [];
  const result = await uploadTo(
    async (request, response) => {
      const isIntact = (await buffer(request)).equals(BODY);
      response.end(`${request.method} ${request.headers['x-name']} ${isIntact}`);
    },
    { onProgress: (sentBytes) => progress.push(sentBytes) }
  );

  expect(result).toEqual({ status: 200, body: 'PUT value true' });
  expect(progress.length).toBeGreaterThan(1);
  expect(progress.at(-1)).toBe(BODY.length);
});

test('resolves with a refusal that arrives before the body is read', async () => {
  const result = await uploadTo((_request, response) => response.writeHead(413).end('too large'));
  expect(result).toEqual({ status: 413, body: 'too large' });
});

test('rejects when the connection drops', async () => {
  await expect(uploadTo((request) => request.socket.destroy())).rejects.toMatchObject({
    code: expect.stringMatching(/ECONNRESET|EPIPE/),
  });
});

test('rejects when aborted', async () => {
  const controller = new AbortController();
  const result = uploadTo(() => controller.abort(), { signal: controller.signal });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
