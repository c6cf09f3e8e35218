import type { ApiInput, ApiMethod, ApiOutputs } from '@domain/api';
import { ApiError } from '@domain/apiError';
import type { Api } from '@/services/Api';

export type FakeHandlers = {
  [Method in ApiMethod]?: (
    input: ApiInput<Method>
  ) => ApiOutputs[Method] | Promise<ApiOutputs[Method]>;
};

/** An API that answers from `handlers`. A method without a handler is unreachable. */
export function createFakeApi(handlers: FakeHandlers, isOnline: () => boolean) {
  const calls: { method: ApiMethod; input: unknown }[] = [];
  const api: Api = {
    async call(method, input) {
      const handler = handlers[method];
      if (!handler || !isOnline())
        throw new ApiError('unreachable', `method=${method} is unreachable`);
      calls.push({ method, input });
      return handler(input);
    },
  };
  return { api, calls, handlers };
}
