import {
  type ApiInput,
  type ApiMethod,
  type ApiOutputs,
  type PublicMethod,
  publicInputSchemas,
  type UserMethod,
  userInputSchemas,
} from '@domain/api';
import { ApiError } from '@domain/apiError';
import { z } from 'zod';
import type { PublicContext, UserContext } from '../ServerContext';

/** Loads a method's module, whose export has the method's name, on first use. */
type ModuleLoaders<Method extends ApiMethod, Context> = {
  [Name in Method]: () => Promise<
    Record<Name, (context: Context, input: ApiInput<Name>) => Promise<ApiOutputs[Name]>>
  >;
};

export const dispatchPublicMethod = createDispatcher<PublicMethod, PublicContext>(
  publicInputSchemas,
  {
    requestCode: () => import('../auth/requestCode'),
    verifyCode: () => import('../auth/verifyCode'),
  }
);

export const dispatchUserMethod = createDispatcher<UserMethod, UserContext>(userInputSchemas, {
  openAccount: () => import('../auth/openAccount'),
  registerAssets: () => import('../jobs/registerAssets'),
  startCuration: () => import('../jobs/startCuration'),
  cancelJob: () => import('../jobs/cancelJob'),
  setUploadState: () => import('../media/setUploadState'),
  changePost: () => import('../posts/changePost'),
  refinePost: () => import('../posts/refinePost'),
  saveRule: () => import('../rules/saveRule'),
  deleteRule: () => import('../rules/deleteRule'),
  redeemReceipt: () => import('../billing/redeemReceipt'),
  resetLearning: () => import('../posts/resetLearning'),
  deleteMedia: () => import('../deletion/deleteMedia'),
  deleteAccount: () => import('../deletion/deleteAccount'),
});

/** Returns a function that validates `{method, input}` and calls the method. */
function createDispatcher<Method extends ApiMethod, Context>(
  inputSchemas: { [Name in Method]: z.ZodType<ApiInput<Name>> },
  moduleLoaders: ModuleLoaders<Method, Context>
) {
  const requestSchema = z.object({
    method: z.enum(Object.keys(inputSchemas) as Method[]),
    input: z.unknown(),
  });

  return async (context: Context, data: unknown): Promise<ApiOutputs[Method]> => {
    const request = parseInput(requestSchema, data);
    const method = request.method as Method;
    const input = parseInput(inputSchemas[method], request.input);
    return (await moduleLoaders[method]())[method](context, input);
  };
}

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid-input', `Invalid "${issue?.path.join('.')}": ${issue?.message}`);
}
