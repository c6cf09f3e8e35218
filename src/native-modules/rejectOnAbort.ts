/** Stops waiting for a native call when `signal` aborts. The call itself continues. */
export function rejectOnAbort<Result>(
  call: Promise<Result>,
  signal?: AbortSignal
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = () => reject(new Error('The signal was aborted'));
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    call.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort));
  });
}
