import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { ApiError } from '@domain/apiError';
import {
  APICallError,
  generateText,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  RetryError,
  type UserContent,
} from 'ai';
import pRetry from 'p-retry';
import type { z } from 'zod';
import type { ModelSettings } from './ModelSettings';

const MAX_OUTPUT_TOKENS = 6000;
/** The SDK retries 429, 5xx and connection errors this often, and honors Retry-After. */
const TRANSPORT_RETRY_COUNT = 2;
/** Further attempts after a malformed reply. A timeout is left to the caller's own retry. */
const REPLY_RETRY_COUNT = 1;

interface ModelRequest<Reply> {
  instructions: string;
  content: UserContent;
  schema: z.ZodType<Reply>;
}

/** Resolves to null if the model refuses, and rejects with `curator-unavailable` otherwise. */
export type ModelClient = <Reply>(request: ModelRequest<Reply>) => Promise<Reply | null>;

export function createModelClient(settings: ModelSettings, timeoutMs: number): ModelClient {
  const model = createOpenAICompatible({
    name: 'curator',
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    supportsStructuredOutputs: true,
  }).chatModel(settings.modelName);

  async function requestOnce<Reply>({ instructions, content, schema }: ModelRequest<Reply>) {
    try {
      const result = await generateText({
        model,
        system: instructions,
        messages: [{ role: 'user', content }],
        output: Output.object({ schema }),
        maxOutputTokens: MAX_OUTPUT_TOKENS,
        maxRetries: TRANSPORT_RETRY_COUNT,
        timeout: timeoutMs,
      });
      return result.finishReason === 'content-filter' ? null : result.output;
    } catch (error) {
      if (NoObjectGeneratedError.isInstance(error) && error.finishReason === 'content-filter') {
        return null;
      }
      throw error;
    }
  }

  return async (request) => {
    try {
      return await pRetry(() => requestOnce(request), {
        retries: REPLY_RETRY_COUNT,
        minTimeout: 0,
        shouldRetry: (error) =>
          NoObjectGeneratedError.isInstance(error) || NoOutputGeneratedError.isInstance(error),
      });
    } catch (error) {
      throw new ApiError('curator-unavailable', `Model request failed: ${describeError(error)}.`);
    }
  };
}

/** The SDK's errors hold the request body, so only their type and status may reach a log. */
function describeError(error: unknown): string {
  if (RetryError.isInstance(error)) return describeError(error.lastError);
  if (APICallError.isInstance(error)) return `statusCode=${error.statusCode ?? 'none'}`;
  return `name=${(error as Partial<Error> | null)?.name}`;
}
