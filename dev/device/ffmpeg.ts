import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import which from 'which';

const MAX_OUTPUT_BYTES = 128 * 1024 * 1024;

export function isFfmpegInstalled(): boolean {
  return ['ffmpeg', 'ffprobe'].every((program) => which.sync(program, { nothrow: true }));
}

/** Resolves with the program's standard output. */
export async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  signal?: AbortSignal
): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(program, ['-v', 'error', ...programArguments], {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
    // On SIGTERM ffmpeg would go on writing its output after the caller has removed it.
    killSignal: 'SIGKILL',
    signal,
  });
  return stdout;
}
