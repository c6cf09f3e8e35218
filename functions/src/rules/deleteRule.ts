import type { ApiInput } from '@domain/api';
import { readActiveUser } from '../api/readActiveUser';
import { getUserReferences } from '../references';
import type { UserContext } from '../ServerContext';
import { recurateLiveDays } from './recurateLiveDays';

/** A former subscriber can still delete their own text, but that re-curates nothing. */
export async function deleteRule(context: UserContext, { id }: ApiInput<'deleteRule'>) {
  const user = await readActiveUser(context, context.userId);
  await getUserReferences(context.db, user.id).rules.doc(id).delete();
  await recurateLiveDays(context, user.id);
  return null;
}
