import type { Asset } from '@domain/asset';
import type { CreditEntry } from '@domain/creditEntry';
import type { Job } from '@domain/job';
import type { Post } from '@domain/post';
import type { Rule } from '@domain/rule';
import type { Preferences, User } from '@domain/user';

export interface UserCollections {
  assets: Asset;
  creditEntries: CreditEntry;
  jobs: Job;
  posts: Post;
  rules: Rule;
}

/**
 * Live reads of a user's documents. Listeners receive only data that the server has confirmed, so
 * an offline start never replaces the cache with an empty result. An unchanged document keeps its
 * object identity between calls. Each `watch` method returns the unsubscribe function.
 */
export interface UserData {
  /** Reports null while the document does not exist. */
  watchUser(userId: string, onChange: (user: User | null) => void): () => void;
  /** Reports the whole collection after each change. */
  watchCollection<Name extends keyof UserCollections>(
    userId: string,
    name: Name,
    onChange: (documents: UserCollections[Name][]) => void
  ): () => void;
  /** Rejects when the server is unreachable. */
  savePreferences(userId: string, preferences: Preferences): Promise<void>;
}
