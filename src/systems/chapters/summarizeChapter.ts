import { type Chapter, isJobOpen, type Job } from '@domain/job';
import type { LocalDate } from '@domain/localDate';
import type { Candidate, Post } from '@domain/post';
import { maxBy, sumBy } from 'es-toolkit';
import type { LibraryAsset } from '../library/buildLibraryAssets';
import type { RollDay } from './RollDay';

/** `available`: nothing is curated yet. A `ready` chapter can still have chargeable assets. */
type ChapterState = 'available' | 'queued' | 'curating' | 'ready' | 'failed';

interface ChapterSources {
  days: RollDay[];
  jobs: Job[];
  posts: Post[];
  getChargeableAssets(assets: LibraryAsset[]): LibraryAsset[];
}

export interface ChapterSummary {
  chapter: Chapter;
  state: ChapterState;
  assets: LibraryAsset[];
  chargeableAssets: LibraryAsset[];
  /** Every post in the range, whichever job made it. */
  posts: Post[];
  /** The open job that works on the range, else the chapter's latest job. */
  job: Job | null;
  /** Credits charged for the chapter's own jobs, less their refunds. */
  netCost: number;
  refundedCredits: number;
  /** The cover of the longest post. */
  coverSlide: Candidate | null;
  /** The cover before curation: the middle photo of the busiest day. */
  coverAsset: LibraryAsset | null;
}

/** A month grows as the live window moves on, and new photos can rename a trip. */
function isSameChapter(first: Chapter, second: Chapter): boolean {
  return (
    first.rangeStart === second.rangeStart &&
    (first.title === second.title || first.rangeEnd === second.rangeEnd)
  );
}

function getState(job: Job | null, isCurated: boolean, isChargeable: boolean): ChapterState {
  if (job?.state === 'queued' || job?.state === 'curating') return job.state;
  if (job?.state === 'failed' && isChargeable) return 'failed';
  return isCurated || !isChargeable ? 'ready' : 'available';
}

function chooseCoverAsset(days: RollDay[]): LibraryAsset | null {
  const assets = maxBy(days, (day) => day.assets.length)?.assets ?? [];
  const photos = assets.filter(({ kind }) => kind === 'photo');
  return photos[Math.floor(photos.length / 2)] ?? assets[0] ?? null;
}

export function summarizeChapter(chapter: Chapter, sources: ChapterSources): ChapterSummary {
  const isInRange = (date: LocalDate) => date >= chapter.rangeStart && date <= chapter.rangeEnd;
  const days = sources.days.filter(({ date }) => isInRange(date));
  const assets = days.flatMap((day) => day.assets);
  const chargeableAssets = sources.getChargeableAssets(assets);
  const isChargeable = chargeableAssets.length > 0;
  const posts = sources.posts.filter(({ date }) => isInRange(date));

  const ownJobs = sources.jobs.filter((job) => job.chapter && isSameChapter(job.chapter, chapter));
  // A trip's assets are also those of its month, so another chapter's job may hold all of them.
  const openJob = [...ownJobs, ...(isChargeable ? [] : sources.jobs)].find(
    (job) => isJobOpen(job) && job.dates.some(isInRange)
  );
  const job = openJob ?? maxBy(ownJobs, ({ createdAt }) => createdAt) ?? null;

  return {
    chapter,
    state: getState(job, posts.length > 0, isChargeable),
    assets,
    chargeableAssets,
    posts,
    job,
    netCost: sumBy(ownJobs, ({ creditCost, refundedCredits }) => creditCost - refundedCredits),
    refundedCredits: job?.refundedCredits ?? 0,
    coverSlide: maxBy(posts, ({ slides }) => slides.length)?.slides[0] ?? null,
    coverAsset: chooseCoverAsset(days),
  };
}
