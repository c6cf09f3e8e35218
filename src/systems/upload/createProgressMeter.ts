import { isEqual } from 'es-toolkit';
import { logFailure } from '@/utils/logFailure';
import type { SessionScope } from '../session/SessionScope';

const STORAGE_NAME = 'uploadBatch';
const RATE_WINDOW_MS = 30_000;
const MIN_RATE_DURATION_MS = 3_000;

interface Batch {
  uploadedCount: number;
  fraction: number;
  isFinished: boolean;
}

const NEW_BATCH: Batch = { uploadedCount: 0, fraction: 0, isFinished: false };

export type ProgressMeter = Awaited<ReturnType<typeof createProgressMeter>>;

/** Measures the progress and the rate of a batch. Progress survives a restart. */
export async function createProgressMeter({ storage, getNow }: SessionScope) {
  let storedBatch = (await storage.read<Batch>(STORAGE_NAME)) ?? NEW_BATCH;
  let batch = storedBatch;
  let newUploadCount = 0;
  let previousRemainingBytes = 0;
  let transferredBytes = 0;
  let samples: { time: number; transferredBytes: number }[] = [];

  function getSecondsLeft(bytes: number): number | null {
    const time = getNow();
    samples = samples.filter((sample) => time - sample.time <= RATE_WINDOW_MS);
    samples.push({ time, transferredBytes });
    const [first] = samples;
    if (!first || time - first.time < MIN_RATE_DURATION_MS) return null;
    const bytesPerSecond =
      ((transferredBytes - first.transferredBytes) * 1000) / (time - first.time);
    return bytesPerSecond > 0 ? Math.ceil(bytes / bytesPerSecond) : null;
  }

  function saveBatch() {
    // The fraction alone changes too often to be worth a write.
    const isSaved = isEqual(
      { ...batch, fraction: batch.fraction.toFixed(2) },
      { ...storedBatch, fraction: storedBatch.fraction.toFixed(2) }
    );
    if (isSaved) return;
    storedBatch = batch;
    storage.write(STORAGE_NAME, batch).catch(logFailure('Storing the upload progress'));
  }

  return {
    countUpload() {
      newUploadCount++;
    },

    reset() {
      batch = NEW_BATCH;
      newUploadCount = 0;
      previousRemainingBytes = 0;
    },

    /** `sendableBytes` is the part of `remainingBytes` that can be sent now. */
    measure(remaining: { isFinished: boolean; remainingBytes: number; sendableBytes: number }) {
      const { isFinished, remainingBytes, sendableBytes } = remaining;
      if (batch.isFinished && !isFinished) batch = NEW_BATCH;

      // Progress closes the same share of the gap to 1 as of the remaining bytes. New work and lost
      // bytes therefore slow the bar down and never move it back.
      const progressBytes = Math.max(0, previousRemainingBytes - remainingBytes);
      const share = progressBytes > 0 ? progressBytes / previousRemainingBytes : 0;
      const fraction = isFinished ? 1 : batch.fraction + (1 - batch.fraction) * share;
      batch = { uploadedCount: batch.uploadedCount + newUploadCount, fraction, isFinished };
      newUploadCount = 0;
      previousRemainingBytes = remainingBytes;
      transferredBytes += progressBytes;
      saveBatch();

      if (sendableBytes === 0) samples = [];
      const secondsLeft = sendableBytes > 0 ? getSecondsLeft(sendableBytes) : null;
      return { uploadedCount: batch.uploadedCount, fraction, secondsLeft };
    },
  };
}
