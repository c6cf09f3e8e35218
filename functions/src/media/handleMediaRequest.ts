import { getApiErrorReason } from '@domain/apiError';
import { UploadError, type UploadErrorReason } from '@domain/uploadError';
import { CHECKSUM_HEADER, IMAGE_CONTENT_TYPE, REVISION_HEADER } from '@domain/uploadProtocol';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import type { ServerContext } from '../ServerContext';
import { routeMediaRequest } from './routeMediaRequest';

const HTTP_STATUSES: Record<UploadErrorReason, number> = {
  'invalid-request': 400,
  unauthenticated: 401,
  'account-deleted': 403,
  'asset-not-accepted': 403,
  'not-found': 404,
  'upload-not-found': 404,
  'deletion-in-progress': 409,
  'upload-incomplete': 409,
  'too-large': 413,
  'quota-exceeded': 413,
  'unsupported-type': 415,
  'chunk-out-of-range': 416,
  'checksum-mismatch': 422,
  'invalid-image': 422,
  unreachable: 503,
};

// Any origin may call: the only credential is the bearer token, which no browser adds by itself.
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Cache-Control': 'private, no-store',
  'X-Content-Type-Options': 'nosniff',
};
const PREFLIGHT_HEADERS = {
  'Access-Control-Allow-Methods': 'GET, PUT, POST, DELETE',
  'Access-Control-Allow-Headers': `authorization, content-type, ${CHECKSUM_HEADER}, ${REVISION_HEADER}`,
  'Access-Control-Max-Age': '7200',
};

/** The `media` function. Every operation acts on the user of the request's token. */
export async function handleMediaRequest(
  context: ServerContext,
  request: Request,
  response: Response
): Promise<void> {
  response.set(RESPONSE_HEADERS);
  if (request.method === 'OPTIONS') {
    response.set(PREFLIGHT_HEADERS).status(204).end();
    return;
  }

  try {
    const userId = await verifyBearerToken(context, request);
    const callerAddress = context.readCallerAddress(request);
    const result = await routeMediaRequest({ ...context, userId, callerAddress }, request);
    if (Buffer.isBuffer(result)) response.type(IMAGE_CONTENT_TYPE).send(result);
    else response.json(result);
  } catch (error) {
    const { reason, message } = toUploadError(error);
    response.status(HTTP_STATUSES[reason]).json({ reason, message });
  }
}

async function verifyBearerToken({ auth }: ServerContext, request: Request): Promise<string> {
  const token = request.get('authorization')?.match(/^Bearer (\S+)$/)?.[1] ?? '';
  try {
    return (await auth.verifyIdToken(token)).uid;
  } catch {
    throw new UploadError('unauthenticated', 'The bearer token is missing, invalid or expired.');
  }
}

function toUploadError(error: unknown): UploadError {
  if (error instanceof UploadError) return error;
  if (getApiErrorReason(error) === 'account-deleted') {
    return new UploadError('account-deleted', 'The account is deleted.');
  }
  // Only the text: an SDK's error object can hold the request, with its credentials.
  logError(`Media request failed: ${String(error)}`);
  return new UploadError('unreachable', 'The server could not complete the request.');
}
