import { type ApiInput, type ApiMethod, type ApiOutputs, publicInputSchemas } from '@domain/api';
import { ApiError, apiErrorReasonSchema } from '@domain/apiError';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';
import { z } from 'zod';
import type { Api } from '../Api';

const DEFAULT_TIMEOUT_MS = 30_000;
const TIMEOUTS_MS: Partial<Record<ApiMethod, number>> = {
  refinePost: 120_000,
  startCuration: 120_000,
};

const errorDetailsSchema = z.object({ reason: apiErrorReasonSchema });

function toApiError(method: ApiMethod, error: unknown): ApiError {
  const message = `method=${method} failed: ${String(error)}`;
  if (!(error instanceof FunctionsError)) return new ApiError('unreachable', message);
  const { data } = errorDetailsSchema.safeParse(error.details);
  if (data) return new ApiError(data.reason, message);
  return new ApiError(
    error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'unreachable',
    message
  );
}

export function createFirebaseApi(functions: Functions): Api {
  return {
    async call<Method extends ApiMethod>(method: Method, input: ApiInput<Method>) {
      const callFunction = httpsCallable<unknown, ApiOutputs[Method]>(
        functions,
        method in publicInputSchemas ? 'publicApi' : 'userApi',
        { timeout: TIMEOUTS_MS[method] ?? DEFAULT_TIMEOUT_MS }
      );
      try {
        return (await callFunction({ method, input })).data;
      } catch (error) {
        throw toApiError(method, error);
      }
    },
  };
}
