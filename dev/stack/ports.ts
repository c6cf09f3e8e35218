import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './BackendAddress';

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

/** Returns the name and number of the first port in use, or null. */
export async function findBusyPort(ports: Record<string, number>) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) return { name, port };
  }
  return null;
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  const busyPort = await findBusyPort(ports);
  if (busyPort) {
    throw new Error(
      `Port ${busyPort.port} (${busyPort.name}) is in use. ` +
        'Stop the process that holds it, or set DAYROLL_PORT_BASE to another base.'
    );
  }
}
