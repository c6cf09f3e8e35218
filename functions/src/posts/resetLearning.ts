import { readActiveUser } from '../api/readActiveUser';
import { deleteInBatches } from '../queries';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';

/** Deletes the taste and voice profile, and the decisions that it was learned from. */
export async function resetLearning(context: UserContext): Promise<null> {
  await readActiveUser(context, context.userId);
  const { decisions, profile } = getUserReferences(context.db, context.userId);
  await Promise.all([profile.delete(), deleteInBatches(decisions)]);
  return null;
}
