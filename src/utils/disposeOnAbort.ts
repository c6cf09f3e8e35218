/** Calls `dispose` when `signal` aborts, or at once if it already has. */
export function disposeOnAbort(signal: AbortSignal, dispose: () => void): void {
  if (signal.aborted) dispose();
  else signal.addEventListener('abort', () => dispose(), { once: true });
}
