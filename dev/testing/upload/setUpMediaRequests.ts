import type { Asset } from '@domain/asset';
import { CHUNK_BYTES } from '@domain/uploadLimits';
import {
  type AssetRevision,
  CHECKSUM_HEADER,
  CHUNK_CONTENT_TYPE,
  createUploadId,
  IMAGE_CONTENT_TYPE,
  REVISION_HEADER,
} from '@domain/uploadProtocol';
import type { UserContext } from '@functions/ServerContext';
import { computeSha256, createJpeg } from './mediaFixtures';
import { type MediaServer, registerAsset, startMediaServer } from './startMediaServer';

interface RequestOptions {
  body?: Buffer | string;
  headers?: Record<string, string>;
}

/** A user who speaks the media protocol one request at a time. */
function createCaller(server: MediaServer, user: UserContext) {
  async function send(method: string, route: string, { body, headers }: RequestOptions = {}) {
    const response = await fetch(server.mediaUrl + route, {
      method,
      body: typeof body === 'object' ? new Uint8Array(body) : body,
      headers: { authorization: `Bearer ${server.createToken(user.userId)}`, ...headers },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const json: Record<string, unknown> = isJson ? JSON.parse(bytes.toString()) : {};
    return { status: response.status, headers: response.headers, bytes, json, reason: json.reason };
  }

  const sendBytes = (route: string, body: Buffer, headers: Record<string, string>) =>
    send('PUT', route, { body, headers: { [CHECKSUM_HEADER]: computeSha256(body), ...headers } });

  function putImage(
    jpeg: Buffer,
    options: { assetId?: string; revision?: Partial<AssetRevision> } & RequestOptions = {}
  ) {
    const revision = {
      version: 1,
      width: 640,
      height: 480,
      durationSec: null,
      ...options.revision,
    };
    return sendBytes(`/assets/${options.assetId ?? 'asset-1'}/image`, jpeg, {
      'content-type': IMAGE_CONTENT_TYPE,
      [REVISION_HEADER]: JSON.stringify(revision),
      ...options.headers,
    });
  }

  function describeUpload(
    video: Buffer,
    { assetId = 'asset-1', sha256 = computeSha256(video) } = {}
  ) {
    const route = `/uploads/${createUploadId(assetId, sha256)}`;
    const getChunk = (index: number) =>
      video.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    return {
      open: (manifest: { version?: number; size?: number } = {}) =>
        send('PUT', route, {
          body: JSON.stringify({ version: 1, size: video.length, ...manifest }),
          headers: { 'content-type': 'application/json' },
        }),
      putChunk: (index: number, body = getChunk(index), headers: Record<string, string> = {}) =>
        sendBytes(`${route}/chunks/${index}`, body, {
          'content-type': CHUNK_CONTENT_TYPE,
          ...headers,
        }),
      getProgress: () => send('GET', route),
      complete: () => send('POST', `${route}/complete`),
    };
  }

  /** Registers a video and stores its keyframe, so that the server awaits its body. */
  async function storeKeyframe(overrides: Partial<Asset> = {}) {
    const { id } = await registerAsset(user, { kind: 'video', durationSec: 3, ...overrides });
    await putImage(await createJpeg(0), { assetId: id });
  }

  return { ...user, send, putImage, describeUpload, storeKeyframe };
}

/** Runs one media server for a test file. */
export function setUpMediaRequests() {
  let server: MediaServer;
  beforeAll(async () => {
    server = await startMediaServer();
  });
  beforeEach(() => {
    server.context.tasks.length = 0;
  });
  afterEach(() => void jest.restoreAllMocks());
  afterAll(() => server.stop());

  return {
    getServer: () => server,
    createCaller: async (...options: Parameters<MediaServer['context']['createUser']>) =>
      createCaller(server, await server.context.createUser(...options)),
  };
}
