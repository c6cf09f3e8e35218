import type { FileStore } from '@/services/FileStore';
import { MediaError, type MediaProcessor } from '@/services/MediaProcessor';
import type { PreviewPhone } from './PreviewPhone';

/** Returns the development server's files and media processor, subject to the switches. */
export function createPreviewMedia({ switches, hardware }: PreviewPhone) {
  const { rpc } = hardware;
  let faultyLocalId: string | undefined;

  function assertStorageAvailable() {
    if (switches.get().isStorageFull) throw new MediaError('storage-full', 'Storage is full.');
  }

  function assertOriginalAvailable(localId: string) {
    const { removedLocalIds, uploadFault } = switches.get();
    if (removedLocalIds.includes(localId)) {
      throw new MediaError('missing', `No asset has localId "${localId}".`);
    }
    if (uploadFault !== 'icloud' && uploadFault !== 'unreadable') return;
    // The fault applies to the first asset that is read.
    faultyLocalId ??= localId;
    if (localId !== faultyLocalId) return;
    const reason = uploadFault === 'icloud' ? 'cloud-unavailable' : 'unreadable';
    throw new MediaError(reason, `The ${uploadFault} fault applies to localId "${localId}".`);
  }

  function withFaults<Request extends { localId: string; signal: AbortSignal }, Result>(
    method: (callId: string, request: Omit<Request, 'signal' | 'onProgress'>) => Promise<Result>
  ) {
    return async (request: Request) => {
      assertStorageAvailable();
      assertOriginalAvailable(request.localId);
      return hardware.callAbortable(method, request);
    };
  }

  const mediaProcessor: MediaProcessor = {
    resizePhoto: withFaults(rpc.resizePhoto),
    cropPhoto: withFaults(rpc.cropPhoto),
    extractKeyframe: withFaults(rpc.extractKeyframe),
    transcodeVideo: withFaults(rpc.transcodeVideo),
    cropVideo: withFaults(rpc.cropVideo),
  };

  const files: FileStore = {
    list: rpc.list,
    getSize: rpc.getSize,
    computeHash: rpc.computeHash,
    remove: rpc.remove,
    async copyRange(range) {
      assertStorageAvailable();
      await rpc.copyRange(range);
    },
    getFreeBytes: async () => (switches.get().isStorageFull ? 0 : rpc.getFreeBytes()),
  };

  return { mediaProcessor, files };
}
