import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Asset } from '@domain/asset';
import { handleMediaRequest } from '@functions/media/handleMediaRequest';
import { getChunkKey, getChunkPrefix, getUserPrefix } from '@functions/media/objectKeys';
import { getAssetReferences } from '@functions/media/readAssetState';
import { getUserReferences } from '@functions/references';
import type { UserContext } from '@functions/ServerContext';
import express, { type RequestHandler } from 'express';
import { UnsecuredJWT } from 'jose';
import { createTestContext } from '../createTestContext';
import { buildAsset } from '../factories';

export type MediaServer = Awaited<ReturnType<typeof startMediaServer>>;

/** Serves the real `handleMediaRequest` on loopback, over a new project in the emulators. */
export async function startMediaServer(middleware: RequestHandler[] = []) {
  // The Functions framework parses bodies like this, and keeps their bytes in `rawBody`.
  const parserOptions = {
    limit: '32mb',
    verify: (request: object, _response: unknown, rawBody: Buffer) =>
      void Object.assign(request, { rawBody }),
  };
  const handledRequests: Promise<unknown>[] = [];
  const server = express()
    .use(express.json(parserOptions), express.raw({ ...parserOptions, type: '*/*' }))
    .use(...middleware, (request, response) => {
      const mediaRequest = request as Parameters<typeof handleMediaRequest>[1];
      handledRequests.push(handleMediaRequest(context, mediaRequest, response));
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const mediaUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const context = createTestContext({ mediaUrl });

  return {
    context,
    mediaUrl,

    /** Returns an unsigned ID token, which is what the Auth emulator issues. */
    createToken: (userId: string, expirationTime = '1h') =>
      new UnsecuredJWT({ auth_time: Math.floor(Date.now() / 1000) })
        .setIssuer(`https://securetoken.google.com/${context.projectId}`)
        .setAudience(context.projectId)
        .setSubject(userId)
        .setIssuedAt()
        .setExpirationTime(expirationTime)
        .encode(),

    async stop() {
      server.closeAllConnections();
      server.close();
      // A handler outlives an aborted request, and still needs Firestore.
      await Promise.all(handledRequests);
      await context.dispose();
    },
  };
}

/** Writes an asset document as the start of a job does. */
export async function registerAsset(user: UserContext, overrides: Partial<Asset> = {}) {
  const asset = buildAsset(overrides);
  await getUserReferences(user.db, user.userId).assets.doc(asset.id).set(asset);
  return asset;
}

export async function readAsset(user: UserContext, assetId = 'asset-1') {
  return (await getAssetReferences(user, assetId).asset.get()).data();
}

export async function listObjectKeys({ objectStore, userId }: UserContext): Promise<string[]> {
  return (await objectStore.list(getUserPrefix(userId))).map(({ key }) => key).sort();
}

/** Returns the joined chunks of a video whose upload is complete, or else null. */
export async function readVideoBody(user: UserContext, assetId: string): Promise<Buffer | null> {
  const upload = (await getAssetReferences(user, assetId).upload.get()).data();
  if (!upload || upload.expiresAt !== null) return null;
  const identity = { assetId, sha256: upload.sha256 };
  const objects = await user.objectStore.list(getChunkPrefix(user.userId, identity));
  const chunks = await Promise.all(
    objects.map((_, index) => user.objectStore.get(getChunkKey(user.userId, identity, index)))
  );
  return Buffer.concat(chunks.filter((chunk) => chunk !== null));
}
