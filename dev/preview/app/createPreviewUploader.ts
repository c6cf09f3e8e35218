import { delay } from 'es-toolkit';
import type { FileUploader, FileUploadRequest } from '@/services/FileUploader';
import { runWhileOnline } from './applyNetworkSwitch';
import type { PreviewPhone } from './PreviewPhone';

const SLOW_STEP_COUNT = 10;
const SLOW_STEP_MS = 400;
/** With the `flaky` fault, every third response is lost. */
const FLAKY_PERIOD = 3;
const REFUSAL = {
  status: 413,
  body: JSON.stringify({ reason: 'too-large', message: 'The refused fault applies to this URL.' }),
};

/** Uploads through the development server, subject to the network and upload fault switches. */
export function createPreviewUploader({ switches, hardware }: PreviewPhone): FileUploader {
  let requestCount = 0;
  let refusedUrl: string | undefined;

  const send = (request: FileUploadRequest) => hardware.callAbortable(hardware.rpc.upload, request);

  async function sendSlowly({ onProgress, ...request }: FileUploadRequest) {
    const size = (await hardware.rpc.getSize(request.path)) ?? 0;
    for (let step = 1; step <= SLOW_STEP_COUNT; step++) {
      await delay(SLOW_STEP_MS, { signal: request.signal });
      onProgress?.(Math.floor((size * step) / SLOW_STEP_COUNT));
    }
    return send(request);
  }

  async function sendWithFault(request: FileUploadRequest) {
    switch (switches.get().uploadFault) {
      case 'slow':
        return sendSlowly(request);
      case 'flaky': {
        const isResponseLost = ++requestCount % FLAKY_PERIOD === 0;
        const response = await send(request);
        if (isResponseLost) throw new Error('The connection was reset.');
        return response;
      }
      case 'unavailable':
        return { status: 503, body: '' };
      case 'refused':
        refusedUrl ??= request.url;
        return request.url === refusedUrl ? REFUSAL : send(request);
      default:
        return send(request);
    }
  }

  return {
    upload: (request) =>
      runWhileOnline(switches, request.signal, (signal) => sendWithFault({ ...request, signal })),
  };
}
