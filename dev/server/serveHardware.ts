import path from 'node:path';
import { identifierSchema } from '@domain/identifier';
import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import type { DirectoryCameraRoll } from '../device/createDirectoryCameraRoll';
import { createNodeFileStore } from '../device/createNodeFileStore';
import { createNodeFileUploader } from '../device/createNodeFileUploader';
import { createNodeMediaProcessor } from '../device/createNodeMediaProcessor';
import { setJobFailure } from '../functions/jobFailure';
import { CHANNEL_OPTIONS, type HardwareMethods, type PageMethods } from '../preview/protocol';
import type { StackLayout } from '../stack/stackLayout';

export function getPhoneDirectory(layout: StackLayout, phoneId: unknown): string {
  return path.join(layout.phoneFilesDirectory, identifierSchema.parse(phoneId));
}

interface Phone {
  layout: StackLayout;
  rootDirectory: string;
  cameraRoll: DirectoryCameraRoll;
}

/** Answers one page's calls. Closing the page aborts them, as killing the app would. */
export function serveHardware(socket: WebSocket, { layout, rootDirectory, cameraRoll }: Phone) {
  const processor = createNodeMediaProcessor({ cameraRoll, rootDirectory });
  const uploader = createNodeFileUploader(rootDirectory);
  const controllers = new Map<string, AbortController>();

  async function runAbortable<Result>(
    callId: string,
    run: (signal: AbortSignal) => Promise<Result>
  ): Promise<Result> {
    const controller = new AbortController();
    controllers.set(callId, controller);
    try {
      return await run(controller.signal);
    } finally {
      controllers.delete(callId);
    }
  }

  function expose<Request extends { signal: AbortSignal }, Result>(
    method: (request: Request) => Promise<Result>
  ) {
    return (callId: string, request: Omit<Request, 'signal' | 'onProgress'>) =>
      runAbortable(callId, (signal) => method({ ...request, signal } as Request));
  }

  const methods: HardwareMethods = {
    ...createNodeFileStore(rootDirectory),
    listItems: cameraRoll.listItems,
    readDetails: cameraRoll.readDetails,
    resizePhoto: expose(processor.resizePhoto),
    cropPhoto: expose(processor.cropPhoto),
    extractKeyframe: expose(processor.extractKeyframe),
    transcodeVideo: expose(processor.transcodeVideo),
    cropVideo: expose(processor.cropVideo),
    upload: (callId, request) =>
      runAbortable(callId, (signal) =>
        uploader.upload({
          ...request,
          signal,
          onProgress: (sentBytes) => page.reportProgress.asEvent(callId, sentBytes),
        })
      ),
    abortCall: (callId) => controllers.get(callId)?.abort(),
    setJobFailure: (userId, isEnabled) => setJobFailure(layout, userId, isEnabled),
  };

  const page = createBirpc<PageMethods, HardwareMethods>(methods, {
    ...CHANNEL_OPTIONS,
    post: (data) => socket.send(data),
    on: (listener) => socket.on('message', listener),
  });

  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    for (const controller of controllers.values()) controller.abort();
  });
}
