import { isSubscribed, type User } from '@domain/user';
import { readAll } from '../queries';
import { getUserReferences } from '../references';
import type { ServerContext } from '../ServerContext';

/** Returns the texts of the active rules. Without a subscription, rules are kept but not applied. */
export async function readAppliedRules(context: ServerContext, user: User): Promise<string[]> {
  if (!isSubscribed(user.entitlement, context.getNow())) return [];
  const { rules } = getUserReferences(context.db, user.id);
  return (await readAll(rules.where('active', '==', true))).map(({ text }) => text);
}
