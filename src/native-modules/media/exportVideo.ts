import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import type { FileStore } from '@/services/FileStore';
import { logFailure } from '@/utils/logFailure';
import { getFileUri } from '../files/paths';
import { hasErrorCode } from '../hasErrorCode';
import { rejectOnAbort } from '../rejectOnAbort';
import type { ExportRequest, MediaEncoder } from './MediaEncoder';

interface VideoExport extends Pick<ExportRequest, 'crop' | 'size' | 'maxDurationSec'> {
  localId: string;
  outputPath: string;
  signal: AbortSignal;
}

const MAX_INTERRUPTION_COUNT = 5;

/** An export that starts in the background on iOS can fail with any codec error. */
function isInterruption(error: unknown): boolean {
  const isInIosBackground = Platform.OS === 'ios' && AppState.currentState === 'background';
  return isInIosBackground || hasErrorCode(error, 'ERR_EXPORT_INTERRUPTED');
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

async function runExport(encoder: MediaEncoder, videoExport: VideoExport): Promise<void> {
  const { localId, outputPath, signal, ...options } = videoExport;
  if (signal.aborted) throw new Error(`The export of localId=${localId} was aborted`);
  const exportId = randomUUID();
  const request = { ...options, exportId, sourceUri: localId, outputUri: getFileUri(outputPath) };
  try {
    await rejectOnAbort(encoder.exportVideo(request), signal);
  } finally {
    if (signal.aborted)
      await encoder.cancelExport(exportId).catch(logFailure('Cancelling an export'));
  }
}

/** Starts an export again, once the app is active, if iOS interrupted it in the background. */
export async function exportVideo(
  { encoder, files }: { encoder: MediaEncoder; files: FileStore },
  videoExport: VideoExport
): Promise<void> {
  for (let interruptionCount = 0; ; interruptionCount++) {
    try {
      return await runExport(encoder, videoExport);
    } catch (error) {
      if (!isInterruption(error) || interruptionCount === MAX_INTERRUPTION_COUNT) throw error;
    }
    await files.remove(videoExport.outputPath);
    await rejectOnAbort(waitUntilActive(), videoExport.signal);
  }
}
