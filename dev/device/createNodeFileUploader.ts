import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import type { FileUploader } from '@/services/FileUploader';
import { resolveInside } from './resolveInside';

/** Streams files under `rootDirectory` to `http:` URLs. */
export function createNodeFileUploader(rootDirectory: string): FileUploader {
  return {
    async upload({ url, headers, path, signal, onProgress }) {
      const file = resolveInside(rootDirectory, path);
      const { size } = await stat(file);
      const source = createReadStream(file);
      const outgoing = request(url, {
        method: 'PUT',
        headers: { ...headers, 'content-length': size },
        signal,
      });

      try {
        const response = await new Promise<IncomingMessage>((resolve, reject) => {
          outgoing.on('response', resolve).on('error', reject);
          source.on('error', reject).pipe(outgoing);
          let sentBytes = 0;
          source.on('data', (chunk) => {
            sentBytes += chunk.length;
            onProgress?.(sentBytes);
          });
        });
        return { status: response.statusCode ?? 0, body: await text(response) };
      } finally {
        source.destroy();
        // A server may refuse before it has read the body; that connection cannot be reused.
        if (!outgoing.writableEnded) outgoing.destroy();
      }
    },
  };
}
