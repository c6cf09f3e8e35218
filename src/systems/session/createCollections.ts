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
  // The lists empty as soon as a deletion starts, although the server needs longer.
  const isDeletingMedia = () => account.isDeletingMedia$.get();
  const [assets, jobs, posts, creditEntries, rules] = await Promise.all([
    createCachedCollection(scope, 'assets', isDeletingMedia),
    createCachedCollection(scope, 'jobs', isDeletingMedia),
    createCachedCollection(scope, 'posts', isDeletingMedia),
    createCachedCollection(scope, 'creditEntries'),
    createCachedCollection(scope, 'rules'),
  ]);
  return { assets, jobs, posts, creditEntries, rules };
}
