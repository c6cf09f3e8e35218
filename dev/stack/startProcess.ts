import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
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

export function startProcess(options: ProcessOptions): RunningProcess {
  // In its own process group the child does not receive the terminal's Ctrl-C. The Firebase CLI
  // would take the signal from `stop` as a second one, and exit without exporting its data.
  const child = spawn(options.command, options.args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const log = createWriteStream(options.logPath);
  let logTail: string[] = [];
  let isReady = false;
  let isStopping = false;

  const createError = (problem: string) =>
    new Error(`${options.name} ${problem}. End of ${options.logPath}:\n${logTail.join('\n')}`);

  const exited = new Promise<string>((resolve) => {
    child.once('exit', (code, signal) => resolve(`exited with ${signal ?? `code ${code}`}`));
    child.once('error', (error) => resolve(`did not start (${error.message})`));
  });
  const failure = new Promise<never>((_resolve, reject) => {
    exited.then((problem) => isStopping || reject(createError(problem)));
  });

  const ready = new Promise<void>((resolve, reject) => {
    failure.catch(reject);
    setTimeout(
      () => reject(createError(`was not ready after ${READY_TIMEOUT_MS} ms`)),
      READY_TIMEOUT_MS
    ).unref();

    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        log.write(`${line}\n`);
        logTail = [...logTail, line].slice(-LOG_TAIL_LINE_COUNT);
        if (isReady && options.errorPattern.test(line)) console.error(`[${options.name}] ${line}`);
        isReady ||= options.readyPattern.test(line);
        if (isReady) resolve();
      });
    }
  });

  function killProcessGroup() {
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // The group has no members left.
    }
  }

  const stop = stopOnShutdown(async () => {
    isStopping = true;
    child.kill('SIGINT');
    const timer = setTimeout(killProcessGroup, STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
    killProcessGroup();
  });

  return { ready, failure, stop };
}
