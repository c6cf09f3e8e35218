import { z } from 'zod';

/** An OpenAI-compatible chat API with a vision model. */
export interface ModelSettings {
  baseUrl: string;
  apiKey: string;
  modelName: string;
}

const environmentSchema = z.object({
  MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
  MODEL_API_KEY: z.string().default(''),
  MODEL_NAME: z.string().min(1),
});

/** Returns null if `MODEL_BASE_URL` is unset, and throws if the settings are incomplete. */
export function readModelSettings(
  environment: Record<string, string | undefined>
): ModelSettings | null {
  if (!environment.MODEL_BASE_URL) return null;
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) throw new Error(`Invalid model settings:\n${z.prettifyError(error)}`);
  return { baseUrl: data.MODEL_BASE_URL, apiKey: data.MODEL_API_KEY, modelName: data.MODEL_NAME };
}
