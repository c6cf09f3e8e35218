import { ApiError } from '@domain/apiError';
import { HOUR_MS } from '@domain/localDate';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { computeKeyedHash } from '../computeKeyedHash';
import type { ServerContext } from '../ServerContext';

/** How long a record outlives its last change. Exceeds the code's lifetime and the lock. */
export const RECORD_RETENTION_MS = HOUR_MS;

/** Document `signInCodes/{keyed hash of the address}`. Holds neither the address nor the code. */
interface SignInRecord {
  code: { hash: string; issuedAt: number } | null;
  /** When the recent codes were sent. */
  sendTimes: number[];
  /** Wrong tries since the last lock, across all codes. */
  failedTryCount: number;
  lockedUntil: number;
  updatedAt: number;
}

export function hashCode(context: ServerContext, email: string, code: string): string {
  return computeKeyedHash(context, `code:${email}:${code}`);
}

export function getSignInRecords({ db }: ServerContext): CollectionReference<SignInRecord> {
  return db.collection('signInCodes') as CollectionReference<SignInRecord>;
}

export function getSignInReference(
  context: ServerContext,
  email: string
): DocumentReference<SignInRecord> {
  return getSignInRecords(context).doc(computeKeyedHash(context, `address:${email}`));
}

export function assertUnlocked(record: SignInRecord | undefined, now: number): void {
  if (record && record.lockedUntil > now) {
    throw new ApiError('address-locked', `The address is locked until ${record.lockedUntil}`);
  }
}
