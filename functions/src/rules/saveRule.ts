import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { MAX_RULE_COUNT } from '@domain/limits';
import { HOUR_MS } from '@domain/localDate';
import { isSubscribed } from '@domain/user';
import { consumeRateLimit } from '../api/consumeRateLimit';
import { readActiveUser } from '../api/readActiveUser';
import { doesRuleRequireAi } from '../curation/rules';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { recurateLiveDays } from './recurateLiveDays';

/** Each save can re-curate the whole live window. */
const SAVE_LIMIT = { key: 'saveRule', maxCount: 120, windowMs: HOUR_MS };

/** Adds, edits or toggles a subscriber's rule. */
export async function saveRule(context: UserContext, input: ApiInput<'saveRule'>): Promise<null> {
  const { userId } = context;
  await consumeRateLimit(context, { ...SAVE_LIMIT, userId });

  const { rules } = getUserReferences(context.db, userId);
  await context.db.runTransaction(async (transaction) => {
    const user = await readActiveUser(context, userId, transaction);
    if (!isSubscribed(user.entitlement, context.getNow())) {
      throw new ApiError('subscription-required', 'saveRule requires a subscription.');
    }
    const storedRules = await readAll(rules, transaction);
    const stored = storedRules.find(({ id }) => id === input.id);
    if (!stored && storedRules.length >= MAX_RULE_COUNT) {
      throw new ApiError('rule-limit-reached', `The user has ${MAX_RULE_COUNT} rules.`);
    }
    transaction.set(rules.doc(input.id), {
      ...input,
      requiresAi: doesRuleRequireAi(input.text),
      createdAt: stored?.createdAt ?? context.getNow(),
    });
  });
  await recurateLiveDays(context, userId);
  return null;
}
