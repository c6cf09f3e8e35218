import type { ApiInput, ApiMethod, ApiOutputs } from '@domain/api';

export interface Api {
  /** Rejects with `ApiError`; a network failure, a timeout or a server fault is `unreachable`. */
  call<Method extends ApiMethod>(
    method: Method,
    input: ApiInput<Method>
  ): Promise<ApiOutputs[Method]>;
}
