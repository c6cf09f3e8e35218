import type { UserCollections } from '@/services/UserData';
import type { Account } from '../account/createAccount';
import { type CachedCollection, createCachedCollection } from '../storage/createCachedCollection';
import type { SessionScope } from './SessionScope';

export type Collections = {
  [Name in keyof UserCollections]: CachedCollection<UserCollections[Name]>;
};

export async function createCollections(
  scope: SessionScope,
  { account }: { account: Account }
): Promise<Collections> {
  const canWatch = () => account.user$.get() !== null;
  // The lists empty as soon as a deletion starts, although the server needs longer.
  const mediaOptions = { canWatch, isHidden: () => account.isDeletingMedia$.get() };
  const [assets, jobs, posts, creditEntries, rules] = await Promise.all([
    createCachedCollection(scope, 'assets', mediaOptions),
    createCachedCollection(scope, 'jobs', mediaOptions),
    createCachedCollection(scope, 'posts', mediaOptions),
    createCachedCollection(scope, 'creditEntries', { canWatch }),
    createCachedCollection(scope, 'rules', { canWatch }),
  ]);
  return { assets, jobs, posts, creditEntries, rules };
}
