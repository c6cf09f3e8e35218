import { z } from 'zod';
import { type LocalDate, localDateSchema } from './localDate';

export const chapterSchema = z.object({
  title: z.string().trim().min(1).max(120),
  rangeStart: localDateSchema,
  rangeEnd: localDateSchema,
});
export type Chapter = z.infer<typeof chapterSchema>;

export type JobState = 'queued' | 'curating' | 'ready' | 'failed' | 'cancelled';

/** Document `users/{userId}/jobs/{id}`: one paid or subscribed curation. */
export interface Job {
  id: string;
  /** Null for a live curation. */
  chapter: Chapter | null;
  state: JobState;
  assetCount: number;
  /** Credits deducted at the start. The net cost is `creditCost - refundedCredits`. */
  creditCost: number;
  refundedCredits: number;
  dates: LocalDate[];
  /** The subset of `dates` that has not been curated yet. */
  pendingDates: LocalDate[];
  createdAt: number;
  updatedAt: number;
}

export function isJobOpen(job: Pick<Job, 'state'>): boolean {
  return job.state === 'queued' || job.state === 'curating';
}
