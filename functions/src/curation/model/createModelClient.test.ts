import { buildCompletion, startModelServer } from '@dev/testing/startModelServer';
import { z } from 'zod';
import { createModelClient } from './createModelClient';

const SUCCESS = buildCompletion({ content: '{"caption":"Hello"}' });
const TRUNCATED = buildCompletion({ content: '{"caption":"Hel' }, 'length');
const UNAVAILABLE = { reason: 'curator-unavailable' };

let server: Awaited<ReturnType<typeof startModelServer>>;

afterEach(() => server.close());

function buildFailure(status: number, retryAfterSec = 0) {
  const body = { error: { message: 'Request failed', type: 'server_error', code: null } };
  return { status, headers: { 'retry-after': String(retryAfterSec) }, body };
}

/** The last of `replies` repeats. */
async function requestCaption(replies: (typeof SUCCESS | null)[], timeoutMs = 20_000) {
  server = await startModelServer((_, index) => replies[Math.min(index, replies.length - 1)]);
  const schema = z.object({ caption: z.string() });
  const requestReply = createModelClient(server.settings, timeoutMs);
  return requestReply({ instructions: 'Write.', content: 'private text', schema });
}

test('a request uses the configured address, key and model', async () => {
  expect(await requestCaption([SUCCESS])).toEqual({ caption: 'Hello' });
  expect(server.requests).toMatchObject([
    { path: '/v1/chat/completions', authorization: 'Bearer test-key', model: 'test-model' },
  ]);
});

test.each([
  ['a 429', buildFailure(429)],
  ['a 500', buildFailure(500)],
  ['truncated JSON', TRUNCATED],
  ['JSON of another shape', buildCompletion({ content: '{"caption":7}' })],
])('%s is retried', async (_, failure) => {
  expect(await requestCaption([failure, SUCCESS])).toEqual({ caption: 'Hello' });
});

test('no request is sent before Retry-After has passed', async () => {
  await expect(requestCaption([buildFailure(429, 30)], 3000)).rejects.toMatchObject(UNAVAILABLE);
  expect(server.requests).toHaveLength(1);
});

test.each([
  ['a lasting 503', buildFailure(503), 3],
  ['a 401', buildFailure(401), 1],
  ['lasting truncated JSON', TRUNCATED, 2],
])('%s fails after bounded attempts', async (_, failure, requestCount) => {
  await expect(requestCaption([failure])).rejects.toMatchObject(UNAVAILABLE);
  expect(server.requests).toHaveLength(requestCount);
});

test('a server that never answers fails by timeout', async () => {
  await expect(requestCaption([null], 200)).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  buildCompletion({ content: null, refusal: 'I can’t help with that.' }),
  buildCompletion({ content: '{"capt' }, 'content_filter'),
])('a refusal gives null and is not retried (case %#)', async (refusal) => {
  expect(await requestCaption([refusal])).toBeNull();
  expect(server.requests).toHaveLength(1);
});

test('an error names the status and holds none of the request', async () => {
  const error = await requestCaption([buildFailure(400)]).catch((reason) => reason);
  expect(error.message).toBe('Model request failed: statusCode=400.');
  expect(error.cause).toBeUndefined();
});
