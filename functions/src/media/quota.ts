import { UploadError } from '@domain/uploadError';
import { ACCOUNT_QUOTA_BYTES } from '@domain/uploadLimits';
import { AggregateField } from 'firebase-admin/firestore';
import { getUserReferences } from '../references';
import type { MediaContext } from './MediaContext';

/** Sums an index. A counter document would serialize the user's concurrent uploads. */
export async function readStoredBytes({ db, userId }: MediaContext): Promise<number> {
  const snapshot = await getUserReferences(db, userId)
    .assets.aggregate({ storedBytes: AggregateField.sum('storedBytes') })
    .get();
  return snapshot.data().storedBytes;
}

export function assertWithinQuota(totalBytes: number): void {
  if (totalBytes > ACCOUNT_QUOTA_BYTES) {
    throw new UploadError(
      'quota-exceeded',
      `The account would store ${totalBytes} bytes; the limit is ${ACCOUNT_QUOTA_BYTES}.`
    );
  }
}
