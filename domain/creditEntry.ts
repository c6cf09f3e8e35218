export type CreditReason = 'grant' | 'pack' | 'chapter' | 'live' | 'refund';

/** Document `users/{userId}/creditEntries/{id}`. The balance is the sum of `delta`. */
export interface CreditEntry {
  id: string;
  delta: number;
  reason: CreditReason;
  /** The job, receipt or grant that caused the entry. */
  refId: string;
  createdAt: number;
}
