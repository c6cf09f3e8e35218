import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stopOnShutdown } from './shutdown';
import { PROJECT_DIRECTORY } from './stackLayout';

/** Runs `node args` on the terminal. Returns whether it exited with code 0. */
export async function runNodeScript(args: string[], env: Record<string, string>): Promise<boolean> {
  const child = spawn(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const exited = once(child, 'exit');
  const stop = stopOnShutdown(async () => {
    child.kill('SIGINT');
    await exited;
  });
  const [exitCode] = await exited;
  await stop();
  return exitCode === 0;
}
