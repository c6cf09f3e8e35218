import type { Asset } from '@domain/asset';
import type { CreditEntry } from '@domain/creditEntry';
import type { Job } from '@domain/job';
import type { Moment, Post } from '@domain/post';
import type { Rule } from '@domain/rule';
import type { User } from '@domain/user';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ImageAnalysis } from './curation/analysis/ImageAnalysis';

/** Returns typed references to the documents under `users/{userId}`. */
export function getUserReferences(db: Firestore, userId: string) {
  const user = db.collection('users').doc(userId) as DocumentReference<User>;
  const getCollection = <Data>(name: string) => user.collection(name) as CollectionReference<Data>;
  return {
    user,
    assets: getCollection<Asset>('assets'),
    /** Keyed by asset id. Separate from `assets` so that phones do not download measurements. */
    analyses: getCollection<ImageAnalysis>('analyses'),
    creditEntries: getCollection<CreditEntry>('creditEntries'),
    jobs: getCollection<Job>('jobs'),
    moments: getCollection<Moment>('moments'),
    posts: getCollection<Post>('posts'),
    rules: getCollection<Rule>('rules'),
  };
}
