import { type IncomingMessage, request, type ServerResponse } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { chunk, noop } from 'es-toolkit';
import { LOOPBACK_HOST } from '../stack/BackendAddress';

// Metro's web runtime requests assets and updates from the page's own origin.

export function forwardRequest(port: number, incoming: IncomingMessage, outgoing: ServerResponse) {
  const { method, url } = incoming;
  // Compressing the bundle for every page load costs more than it saves on loopback.
  const headers = { ...incoming.headers, 'accept-encoding': 'identity' };
  const forwarded = request({ host: LOOPBACK_HOST, port, method, path: url, headers }, (reply) => {
    outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
    pipeline(reply, outgoing, noop);
  });
  forwarded.on('error', () => outgoing.destroy());
  incoming.pipe(forwarded);
}

export function forwardUpgrade(port: number, incoming: IncomingMessage, socket: Duplex) {
  const headerLines = chunk(incoming.rawHeaders, 2).map((pair) => pair.join(': '));
  const upstream = connect(port, LOOPBACK_HOST);
  upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  pipeline(socket, upstream, socket, noop);
}
