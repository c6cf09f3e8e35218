import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type ContentPart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

interface ChatRequest {
  path: string | undefined;
  authorization: string | undefined;
  model: string;
  messages: [{ content: string }, { content: string | ContentPart[] }];
}

interface ChatReply {
  status?: number;
  headers?: Record<string, string>;
  body: unknown;
}

/** Returns a reply in the format of the Chat Completions API. */
export function buildCompletion(message: object, finishReason = 'stop'): ChatReply {
  const choice = {
    index: 0,
    message: { role: 'assistant', ...message },
    finish_reason: finishReason,
  };
  return { body: { id: 'chatcmpl-1', object: 'chat.completion', choices: [choice] } };
}

/** Serves chat completions on loopback. If `getReply` returns null, the request hangs. */
export async function startModelServer(
  getReply: (request: ChatRequest, index: number) => ChatReply | null
) {
  const requests: ChatRequest[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as Pick<ChatRequest, 'model' | 'messages'>;
    const chatRequest = {
      ...body,
      path: request.url,
      authorization: request.headers.authorization,
    };
    const reply = getReply(chatRequest, requests.push(chatRequest) - 1);
    if (!reply) return;
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    settings: {
      baseUrl: `http://127.0.0.1:${port}/v1`,
      apiKey: 'test-key',
      modelName: 'test-model',
    },
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
