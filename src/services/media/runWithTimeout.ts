/** A timer that fires this much too late was held while the app was suspended. */
const SUSPENSION_DELAY_MS = 5_000;

export interface Timeout {
  /** Aborts when the timeout elapses or the parent signal aborts. */
  signal: AbortSignal;
  /** Starts the full duration again. */
  restart(): void;
}

/**
 * Runs `operation` with a signal that aborts after `timeoutMs`. A suspension restarts the timeout,
 * because a background transfer goes on meanwhile without reporting progress.
 */
export async function runWithTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  timeoutMs: number,
  operation: (timeout: Timeout) => Promise<Result>
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;

  function restart() {
    clearTimeout(timer);
    if (isSettled) return;
    const deadline = Date.now() + timeoutMs;
    timer = setTimeout(
      () => (Date.now() - deadline > SUSPENSION_DELAY_MS ? restart() : abort()),
      timeoutMs
    );
  }

  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener('abort', abort);
  restart();
  try {
    return await operation({ signal: controller.signal, restart });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abort);
  }
}
