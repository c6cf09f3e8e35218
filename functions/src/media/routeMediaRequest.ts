import { identifierSchema, sha256Schema } from '@domain/identifier';
import { UploadError } from '@domain/uploadError';
import {
  assetRevisionSchema,
  CHECKSUM_HEADER,
  openUploadSchema,
  REVISION_HEADER,
  uploadIdSchema,
} from '@domain/uploadProtocol';
import { attempt } from 'es-toolkit';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';
import { deleteMedia } from '../deletion/deleteMedia';
import type { UserContext } from '../ServerContext';
import { completeUpload } from './completeUpload';
import { loadAssetImage } from './loadAssetImage';
import type { RequestContent } from './MediaContext';
import { openUpload } from './openUpload';
import { readAssetState } from './readAssetState';
import { getUploadProgress } from './readUploadState';
import { removeAssetMedia } from './removeAssetMedia';
import { storeChunk } from './storeChunk';
import { storeImage } from './storeImage';

const chunkIndexSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** Validates the request and runs its operation. Returns a JPEG or a JSON value. */
export async function routeMediaRequest(
  context: UserContext,
  request: Request
): Promise<Buffer | object> {
  const [collection, id, action, index, ...rest] = request.path.split('/').slice(1);
  const pattern = [collection, id && ':id', action, index && ':index', ...rest];
  const getAssetId = () => parse(identifierSchema, id, 'asset id');
  const getIdentity = () => parse(uploadIdSchema, id, 'upload id');

  switch (`${request.method} /${pattern.filter((part) => part !== undefined).join('/')}`) {
    case 'PUT /assets/:id/image': {
      const [, json] = attempt(() => JSON.parse(request.get(REVISION_HEADER) ?? ''));
      const revision = parse(assetRevisionSchema, json, REVISION_HEADER);
      return storeImage(context, getAssetId(), revision, readContent(request));
    }
    case 'GET /assets/:id/image': {
      const { asset } = await readAssetState(context, getAssetId());
      const jpeg = await loadAssetImage(context, context.userId, asset);
      if (!jpeg) throw new UploadError('not-found', `Asset ${asset.id} has no stored image.`);
      return jpeg;
    }
    case 'DELETE /assets/:id':
      await removeAssetMedia(context, getAssetId());
      return {};
    case 'DELETE /assets':
      await deleteMedia(context);
      return {};
    case 'PUT /uploads/:id':
      return openUpload(context, getIdentity(), parse(openUploadSchema, request.body, 'body'));
    case 'GET /uploads/:id':
      return getUploadProgress(context, getIdentity());
    case 'PUT /uploads/:id/chunks/:index': {
      const chunkIndex = parse(chunkIndexSchema, index, 'chunk index');
      await storeChunk(context, getIdentity(), chunkIndex, readContent(request));
      return {};
    }
    case 'POST /uploads/:id/complete':
      return completeUpload(context, getIdentity());
    default:
      throw new UploadError('not-found', 'No route matches the method and path.');
  }
}

function readContent(request: Request): RequestContent {
  return {
    // `rawBody` is undefined for a request without a body.
    body: request.rawBody ?? Buffer.alloc(0),
    contentType: request.get('content-type'),
    sha256: parse(sha256Schema, request.get(CHECKSUM_HEADER), CHECKSUM_HEADER),
  };
}

function parse<Output>(schema: z.ZodType<Output>, value: unknown, name: string): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new UploadError('invalid-request', `The ${name} is invalid.`);
  return result.data;
}
