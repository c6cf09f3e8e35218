import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import type { Duplex } from 'node:stream';
import { build } from 'esbuild';
import express from 'express';
import { WebSocketServer } from 'ws';
import { HARDWARE_PATH } from '../preview/urls';
import { LOOPBACK_HOST } from '../stack/BackendAddress';
import { PROJECT_DIRECTORY } from '../stack/stackLayout';
import { type ApiDependencies, createApiRouter } from './createApiRouter';
import { forwardRequest, forwardUpgrade } from './forwardToMetro';
import { isOwnRequest } from './isOwnRequest';
import { getPhoneDirectory, serveHardware } from './serveHardware';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/preview');

async function bundlePanel(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(PREVIEW_DIRECTORY, 'panel/index.tsx')],
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Serves the panel, the app's page and the phone's hardware. Other requests go to Metro. */
export async function startPreviewServer(dependencies: ApiDependencies) {
  const { layout, loadRoll } = dependencies;
  const { preview: port, metro: metroPort } = layout.ports;
  const sockets = new WebSocketServer({ noServer: true });

  const server = express()
    .use((request, response, next) =>
      isOwnRequest(request.headers, port) ? next() : response.sendStatus(403)
    )
    .use(express.static(path.join(PREVIEW_DIRECTORY, 'public'), { extensions: ['html'] }))
    .use('/api', createApiRouter(dependencies))
    .get('/panel.js', async (_request, response) => response.type('js').send(await bundlePanel()))
    .use((request, response) => forwardRequest(metroPort, request, response))
    .listen(port, LOOPBACK_HOST);

  async function handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer) {
    if (!isOwnRequest(request.headers, port)) throw new Error('The origin is foreign.');
    const { pathname, searchParams } = new URL(request.url ?? '', layout.previewUrl);
    if (pathname !== HARDWARE_PATH) return forwardUpgrade(metroPort, request, socket);

    const rootDirectory = getPhoneDirectory(layout, searchParams.get('phoneId'));
    const cameraRoll = await loadRoll(searchParams.get('roll') ?? '');
    sockets.handleUpgrade(request, socket, head, (webSocket) =>
      serveHardware(webSocket, { layout, rootDirectory, cameraRoll })
    );
  }

  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    handleUpgrade(request, socket, head).catch((error: Error) => {
      console.error(`[Preview] Refused a WebSocket: ${error.message}`);
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    });
  });
  await once(server, 'listening');

  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
