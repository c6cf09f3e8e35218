import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startProcess } from './startProcess';

const directory = mkdtempSync(path.join(tmpdir(), 'dayroll-process-'));
const logPath = path.join(directory, 'server.log');
afterAll(() => rmSync(directory, { recursive: true }));

function startScript(script: string) {
  return startProcess({
    name: 'Server',
    command: process.execPath,
    args: ['-e', script],
    cwd: directory,
    env: {},
    logPath,
    readyPattern: /listening/,
    errorPattern: /error/,
  });
}

test('stop waits for a clean shutdown', async () => {
  const server = startScript(`
    const timer = setInterval(() => {}, 1000);
    process.on('SIGINT', () => setTimeout(() => { console.log('saved'); clearInterval(timer); }, 50));
    console.log('listening');
  `);
  await server.ready;

  await server.stop();

  expect(readFileSync(logPath, 'utf8')).toContain('saved');
});

test('an exit before readiness is reported with the output', async () => {
  const server = startScript(`console.error('bad configuration'); process.exit(3);`);

  await expect(server.ready).rejects.toThrow(/Server exited with code 3.*\nbad configuration/);
  await server.stop();
});
