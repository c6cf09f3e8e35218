import { ApiError } from '@domain/apiError';
import type { z } from 'zod';

/** Throws `receipt-invalid` unless `data` matches `schema`. The message holds no values. */
export function parseStoreData<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => path.join('.') || 'root');
  throw new ApiError('receipt-invalid', `Unexpected store data at: ${paths.join(', ')}`);
}
