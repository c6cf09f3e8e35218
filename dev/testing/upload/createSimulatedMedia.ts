import { CHUNK_BYTES } from '@domain/uploadLimits';
import { sum } from 'es-toolkit';
import type { FileStore } from '@/services/FileStore';
import type { MediaProcessor } from '@/services/MediaProcessor';
import { computeSha256 } from './mediaFixtures';

export const IMAGE_BYTES = 300_000;
export const VIDEO_BYTES = 10 * CHUNK_BYTES;

interface ProcessingRequest {
  localId: string;
  outputPath: string;
  signal: AbortSignal;
  timeSec?: number;
}

/** A file store and a processor without bytes: a file is a size and a description of its content. */
export function createSimulatedMedia() {
  const state = {
    files: new Map<string, { size: number; content: string }>(),
    maxFileCount: 0,
    capacityBytes: 64e9,
    transcodeCount: 0,
    /** Stands for the pixels of an edited original, by `localId`. */
    edits: new Map<string, string>(),
    /** Runs before each output is written, and can delay or fail it. */
    beforeWrite: (_request: ProcessingRequest): void | Promise<void> => {},
    getImageBytes: (_request: ProcessingRequest) => IMAGE_BYTES,
  };

  async function writeFile(request: ProcessingRequest, size: number, variant: unknown) {
    await state.beforeWrite(request);
    const content = `${request.localId}/${state.edits.get(request.localId)}/${variant}`;
    state.files.set(request.outputPath, { size, content });
    state.maxFileCount = Math.max(state.maxFileCount, state.files.size);
  }

  async function writeImage(request: ProcessingRequest) {
    await writeFile(request, state.getImageBytes(request), request.timeSec);
    return { width: 1568, height: 1176 };
  }

  const rejectCall = () => Promise.reject(new Error('The upload queue must not call this method.'));
  const files: FileStore = {
    list: async (directoryPath) =>
      [...state.files.keys()]
        .filter((path) => path.startsWith(`${directoryPath}/`))
        .map((path) => path.slice(directoryPath.length + 1)),
    getSize: async (path) => state.files.get(path)?.size ?? null,
    computeHash: async (path) => computeSha256(Buffer.from(state.files.get(path)?.content ?? '')),
    remove: async (path) => void state.files.delete(path),
    getFreeBytes: async () =>
      state.capacityBytes - sum([...state.files.values()].map(({ size }) => size)),
    copyRange: rejectCall,
  };
  const mediaProcessor: MediaProcessor = {
    resizePhoto: writeImage,
    extractKeyframe: writeImage,
    // As with a hardware encoder, no two transcodes have the same bytes.
    transcodeVideo: (request) => writeFile(request, VIDEO_BYTES, ++state.transcodeCount),
    cropPhoto: rejectCall,
    cropVideo: rejectCall,
  };
  return { state, files, mediaProcessor };
}
