import { UploadError } from '@domain/uploadError';
import { errorResponseSchema } from '@domain/uploadProtocol';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';
import type { Authentication } from '../Authentication';
import type { FileUploader, FileUploadRequest } from '../FileUploader';
import { runWithTimeout } from './runWithTimeout';

/** A transfer may take any time, but not go this long without progress. */
export const STALL_TIMEOUT_MS = 60_000;

const HTTP_OK = 200;
const HTTP_UNAUTHORIZED = 401;
const HTTP_CONTENT_TOO_LARGE = 413;

export interface MediaClientOptions {
  /** The address of the `media` function. */
  mediaUrl: string;
  authentication: Pick<Authentication, 'getIdToken'>;
  fileUploader: FileUploader;
}

interface JsonRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  body?: object;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface HttpResponse {
  status: number;
  body: string;
}

export type MediaClient = ReturnType<typeof createMediaClient>;

/** Sends authenticated requests to the `media` function. Every failure is an `UploadError`. */
export function createMediaClient({ mediaUrl, authentication, fileUploader }: MediaClientOptions) {
  async function sendWithToken(send: (authorization: string) => Promise<HttpResponse>) {
    const sendOnce = async (forceRefresh: boolean) =>
      send(`Bearer ${await authentication.getIdToken({ forceRefresh })}`);
    try {
      const response = await sendOnce(false);
      // A background transfer can start long after it received its token.
      return response.status === HTTP_UNAUTHORIZED ? await sendOnce(true) : response;
    } catch (error) {
      throw new UploadError('unreachable', `The request got no response: ${String(error)}`);
    }
  }

  return {
    async sendJson<Output>(route: string, schema: z.ZodType<Output>, request: JsonRequest) {
      const { method, body, timeoutMs = STALL_TIMEOUT_MS } = request;
      const response = await runWithTimeout(request.signal, timeoutMs, ({ signal }) =>
        sendWithToken(async (authorization) => {
          const reply = await fetch(mediaUrl + route, {
            method,
            headers: { authorization, ...(body && { 'content-type': 'application/json' }) },
            body: body && JSON.stringify(body),
            signal,
          });
          return { status: reply.status, body: await reply.text() };
        })
      );
      return parseResponse(response, schema);
    },

    async sendFile<Output>(
      route: string,
      schema: z.ZodType<Output>,
      request: Omit<FileUploadRequest, 'url'>
    ) {
      const response = await sendWithToken((authorization) =>
        fileUploader.upload({
          ...request,
          url: mediaUrl + route,
          headers: { ...request.headers, authorization },
        })
      );
      return parseResponse(response, schema);
    },
  };
}

/** A reply from anything but the function, such as a captive portal, is no success and no refusal. */
function parseResponse<Output>({ status, body }: HttpResponse, schema: z.ZodType<Output>): Output {
  const [, json] = attempt(() => JSON.parse(body));
  const success = schema.safeParse(json);
  if (status === HTTP_OK && success.success) return success.data;

  const { data: failure } = errorResponseSchema.safeParse(json);
  if (failure) throw new UploadError(failure.reason, failure.message);
  const reason = status === HTTP_CONTENT_TOO_LARGE ? 'too-large' : 'unreachable';
  throw new UploadError(reason, `The response has status ${status} and an unknown body.`);
}
