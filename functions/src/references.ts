import type { Coordinates } from '@domain/coordinates';
import type { CreditEntry } from '@domain/creditEntry';
import type { Moment, Post } from '@domain/post';
import type { Rule } from '@domain/rule';
import type { User } from '@domain/user';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type { ImageAnalysis } from './curation/analysis/ImageAnalysis';
import type { LearningProfile } from './curation/learning/LearningProfile';
import type { DayState, Registration, StoredAsset, StoredJob } from './jobs/documents';
import type { AppliedChange, Decision } from './posts/documents';

export type UserReferences = ReturnType<typeof getUserReferences>;

/** Returns typed references to the documents under `users/{userId}`. */
export function getUserReferences(db: Firestore, userId: string) {
  const user = db.collection('users').doc(userId) as DocumentReference<User>;
  const getCollection = <Data>(name: string) => user.collection(name) as CollectionReference<Data>;
  return {
    user,
    assets: getCollection<StoredAsset>('assets'),
    /** Keyed by asset id. Separate from `assets` so that phones do not download measurements. */
    analyses: getCollection<ImageAnalysis>('analyses'),
    appliedChanges: getCollection<AppliedChange>('appliedChanges'),
    /** Keyed by the hash of a caption that curation wrote. */
    captionClaims: getCollection<{ readTime: Timestamp }>('captionClaims'),
    creditEntries: getCollection<CreditEntry>('creditEntries'),
    /** Keyed by date. */
    days: getCollection<DayState>('days'),
    decisions: getCollection<Decision>('decisions'),
    jobs: getCollection<StoredJob>('jobs'),
    moments: getCollection<Moment>('moments'),
    posts: getCollection<Post>('posts'),
    registrations: getCollection<Registration>('registrations'),
    rules: getCollection<Rule>('rules'),
    profile: getCollection<LearningProfile>('learning').doc('profile'),
    home: getCollection<{ location: Coordinates | null }>('learning').doc('home'),
  };
}
