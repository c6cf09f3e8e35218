import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { intersection } from 'es-toolkit';
import { LOOPBACK_HOST } from './BackendAddress';
import { assertPortsFree } from './ports';
import { assertEmulatorPrerequisites, findChromium } from './prerequisites';
import { readStackLayout } from './stackLayout';

test('a busy port is named with its purpose', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  try {
    await expect(assertPortsFree({ smtp: port })).rejects.toThrow(`Port ${port} (smtp) is in use`);
  } finally {
    server.close();
  }
});

test('every missing prerequisite is named', () => {
  expect(() => assertEmulatorPrerequisites(__dirname)).toThrow(/"firebase".*\n.*"java"/);
});

test('CHROMIUM_PATH selects the browser', () => {
  expect(findChromium({ CHROMIUM_PATH: process.execPath })).toBe(process.execPath);
});

test('a missing browser names the setting', () => {
  expect(() => findChromium({ PATH: __dirname })).toThrow('CHROMIUM_PATH');
});

test('an invalid port base is refused by name', () => {
  expect(() => readStackLayout({ DAYROLL_PORT_BASE: 'eighty' })).toThrow('DAYROLL_PORT_BASE');
});

test('stacks with different port bases share no port, project or directory', () => {
  const first = readStackLayout({ DAYROLL_PORT_BASE: '5000' });
  const second = readStackLayout({ DAYROLL_PORT_BASE: '5020' });

  expect(intersection(Object.values(first.ports), Object.values(second.ports))).toEqual([]);
  expect(first.backend.projectId).not.toBe(second.backend.projectId);
  expect(first.directory).not.toBe(second.directory);
});
