import type { CameraRoll } from '@/services/CameraRoll';
import type { FileStore } from '@/services/FileStore';
import type { FileUploader, FileUploadRequest } from '@/services/FileUploader';
import { MediaError, type MediaProcessor } from '@/services/MediaProcessor';

/** Replaces a request's `signal` with an id that `abortCall` takes. */
type RemoteCall<Method> = Method extends (request: infer Request) => infer Result
  ? (callId: string, request: Omit<Request, 'signal' | 'onProgress'>) => Result
  : never;

/** The phone's hardware, which the development server provides to the page over a WebSocket. */
export type HardwareMethods = FileStore &
  Pick<CameraRoll, 'listItems' | 'readDetails'> & {
    [Name in keyof MediaProcessor]: RemoteCall<MediaProcessor[Name]>;
  } & {
    upload: RemoteCall<FileUploader['upload']>;
    abortCall(callId: string): void;
    setJobFailure(userId: string, isEnabled: boolean): Promise<void>;
  };

/** What the page provides to the development server. */
export interface PageMethods {
  reportProgress(callId: string, sentBytes: number): void;
}

export type RemoteRequest = Pick<FileUploadRequest, 'signal' | 'onProgress'>;

/** The body of a request for an account whose camera roll is already curated. */
export interface SeedRequest {
  email: string;
  /** Derived from the user id if omitted, so that a recreated account gets the free grant again. */
  deviceHash?: string;
  roll: string;
}

function encodeError(_key: string, value: unknown): unknown {
  if (!(value instanceof Error)) return value;
  const reason = value instanceof MediaError ? value.reason : null;
  return { encodedError: { message: value.message, reason } };
}

function decodeError(_key: string, value: { encodedError?: MediaError } | null): unknown {
  if (!value?.encodedError) return value;
  const { message, reason } = value.encodedError;
  return reason ? new MediaError(reason, message) : new Error(message);
}

/** The birpc options of both ends. A transcode or an upload may take any time. */
export const CHANNEL_OPTIONS = {
  serialize: (message: unknown) => JSON.stringify(message, encodeError),
  deserialize: (data: unknown) => JSON.parse(String(data), decodeError),
  timeout: -1,
};
