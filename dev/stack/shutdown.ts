const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

const runningStops = new Set<() => Promise<void>>();
let isShuttingDown = false;

/**
 * Registers `stop` to run when the process is interrupted or `exitAfterShutdown` is called.
 * Returns a function that runs it earlier. It runs at most once.
 */
export function stopOnShutdown(stop: () => Promise<void>): () => Promise<void> {
  if (runningStops.size === 0) {
    for (const signal of TERMINATION_SIGNALS) process.on(signal, handleSignal);
  }
  let stopped: Promise<void> | undefined;
  const stopOnce = () => {
    stopped ??= stop().finally(() => {
      runningStops.delete(stopOnce);
      if (runningStops.size > 0 || isShuttingDown) return;
      for (const signal of TERMINATION_SIGNALS) process.off(signal, handleSignal);
    });
    return stopped;
  };
  runningStops.add(stopOnce);
  return stopOnce;
}

function handleSignal() {
  if (isShuttingDown) return;
  console.log('\nStopping...');
  void exitAfterShutdown(INTERRUPTED_EXIT_CODE);
}

async function exitAfterShutdown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  // A start that is still in progress can register another process meanwhile.
  while (runningStops.size > 0) await Promise.allSettled([...runningStops].map((stop) => stop()));
  process.exit(exitCode);
}

/** Runs a command, stops every process that it started, and exits with the code that it returns. */
export function runCommand(command: () => Promise<number>): void {
  const handleError = (error: unknown) => {
    if (!isShuttingDown) console.error(error instanceof Error ? error.message : error);
    return exitAfterShutdown(1);
  };
  process.on('uncaughtException', (error) => handleError(error.stack));
  command().then(exitAfterShutdown, handleError);
}
