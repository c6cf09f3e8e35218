import { type ChildProcess, spawn } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { stopOnShutdown } from './shutdown';

const READY_TIMEOUT_MS = 240_000;
const STOP_TIMEOUT_MS = 30_000;
const LOG_TAIL_LINE_COUNT = 20;

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  /** Matches the output line that signals readiness. */
  readyPattern: RegExp;
  /** Matches the later output lines to repeat on the terminal. */
  errorPattern: RegExp;
}

export interface RunningProcess {
  /** Rejects if the process exits or times out first. */
  ready: Promise<void>;
  /** Rejects if the process exits before `stop` is called. Never resolves. */
  failure: Promise<never>;
  stop(): Promise<void>;
}

function killProcessGroup({ pid }: ChildProcess): void {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch {
    // The group has no members left.
  }
}

/**
 * In its own process group the child does not receive the terminal's Ctrl-C. The Firebase CLI would
 * take the signal from `stop` as a second one, and exit without exporting its data. Output goes to
 * a file, not a pipe, so that the child can still shut down cleanly after this process has died.
 */
function spawnDetached({ command, args, cwd, env, logPath }: ProcessOptions): ChildProcess {
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logDescriptor, logDescriptor],
    detached: true,
  });
  closeSync(logDescriptor);
  return child;
}

/** Streams the log, and terminates `child` if this process is killed, which ends the `read`. */
function spawnMonitor(child: ChildProcess, logPath: string) {
  const script = 'tail -n +1 -f "$1" & read line; kill $! $2';
  return spawn('sh', ['-c', script, 'monitor', logPath, String(child.pid ?? '')], {
    stdio: ['pipe', 'pipe', 'ignore'],
    detached: true,
  });
}

export function startProcess(options: ProcessOptions): RunningProcess {
  const { name, logPath, readyPattern, errorPattern } = options;
  const child = spawnDetached(options);
  const monitor = spawnMonitor(child, logPath);
  let isReady = false;
  let isStopping = false;

  function createError(problem: string) {
    const logTail = readFileSync(logPath, 'utf8').split('\n').slice(-LOG_TAIL_LINE_COUNT);
    return new Error(`${name} ${problem}. End of ${logPath}:\n${logTail.join('\n')}`);
  }

  const exited = new Promise<string>((resolve) => {
    child.once('exit', (code, signal) => resolve(`exited with ${signal ?? `code ${code}`}`));
    child.once('error', (error) => resolve(`did not start (${error.message})`));
  }).finally(() => [child, monitor].forEach(killProcessGroup));

  const failure = new Promise<never>((_resolve, reject) => {
    exited.then((problem) => isStopping || reject(createError(problem)));
  });

  const ready = new Promise<void>((resolve, reject) => {
    failure.catch(reject);
    const timer = setTimeout(
      () => reject(createError(`was not ready after ${READY_TIMEOUT_MS} ms`)),
      READY_TIMEOUT_MS
    ).unref();

    createInterface({ input: monitor.stdout }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      if (isReady && errorPattern.test(line)) console.error(`[${name}] ${line}`);
      if (!readyPattern.test(line)) return;
      isReady = true;
      clearTimeout(timer);
      resolve();
    });
  });

  const stop = stopOnShutdown(async () => {
    isStopping = true;
    child.kill('SIGINT');
    const timer = setTimeout(() => killProcessGroup(child), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
  });

  return { ready, failure, stop };
}
