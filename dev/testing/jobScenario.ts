import { createHash, randomUUID } from 'node:crypto';
import type { ApiInput } from '@domain/api';
import type { AssetMetadata } from '@domain/asset';
import { REGISTRATION_PAGE_SIZE } from '@domain/limits';
import { DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS } from '@domain/localDate';
import { analyzeImage } from '@functions/curation/analysis/analyzeImage';
import { enqueueSettledDays } from '@functions/jobs/enqueueDayIfSettled';
import { registerAssets } from '@functions/jobs/registerAssets';
import { startCuration } from '@functions/jobs/startCuration';
import { getImageKey } from '@functions/media/objectKeys';
import { readAll } from '@functions/queries';
import { getUserReferences } from '@functions/references';
import type { UserContext } from '@functions/ServerContext';
import { chunk, memoize, range } from 'es-toolkit';
import { drawScene } from '../sample-roll/drawScene';
import { buildAssetMetadata } from './factories';

export const SUBSCRIPTION = { live: true, expiresAt: null };
export const CHAPTER = { title: 'Summer', rangeStart: '2020-01-01', rangeEnd: '2100-01-01' };

/** An asset and the seed of its picture. Equal seeds give identical photos. */
export interface TestPhoto extends AssetMetadata {
  seed: number;
}

export const drawTestImage = memoize(async (seed: number) => {
  const jpeg = await drawScene({ seed, width: 400, height: 300 });
  const hash = createHash('sha256').update(jpeg).digest('hex');
  return { jpeg, hash, analysis: await analyzeImage(jpeg) };
});

/** Returns different photos of one moment, a minute apart, numbered from `firstIndex`. */
export function buildPhotos(count: number, { daysAgo = 1, firstIndex = 0 } = {}): TestPhoto[] {
  const morning = (Math.floor(Date.now() / DAY_MS) - daysAgo) * DAY_MS + 9 * HOUR_MS;
  return range(firstIndex, firstIndex + count).map((index) => ({
    ...buildAssetMetadata({
      id: `day${daysAgo}-photo${index}`,
      takenAt: morning + index * MINUTE_MS,
      utcOffsetMinutes: 0,
      location: null,
    }),
    seed: index,
  }));
}

/** Registers `photos` and starts a live job at the price of one credit each. */
export async function startJob(
  context: UserContext,
  photos: TestPhoto[],
  overrides: Partial<ApiInput<'startCuration'>> = {}
) {
  const { jobId = randomUUID() } = overrides;
  const assets = photos.map(({ seed: _, ...metadata }) => metadata);
  for (const [pageIndex, page] of chunk(assets, REGISTRATION_PAGE_SIZE).entries()) {
    await registerAssets(context, { jobId, pageIndex, assets: page });
  }
  const defaults = { chapter: null, maxCreditCost: photos.length, isAutomatic: false };
  return startCuration(context, { ...defaults, ...overrides, jobId });
}

/** Writes what the media function would, in one batch and with cached measurements. */
export async function uploadPhotos(context: UserContext, photos: TestPhoto[]): Promise<void> {
  const { db, userId } = context;
  const references = getUserReferences(db, userId);
  const batch = db.batch();
  for (const { id, seed, version } of photos) {
    const { jpeg, hash, analysis } = await drawTestImage(seed);
    await context.objectStore.put(getImageKey(userId, id, hash), jpeg);
    batch.set(references.analyses.doc(id), analysis).update(references.assets.doc(id), {
      uploadState: 'uploaded',
      isAnalyzed: true,
      hash,
      version,
      qualityScore: analysis.qualityScore,
      updatedAt: context.getNow(),
    });
  }
  await batch.commit();
  await enqueueSettledDays(context, userId, photos.map(getLocalDate));
}

/** Returns the user's documents, with the ledger's deltas by reason. */
export async function readUserState({ db, userId }: UserContext) {
  const references = getUserReferences(db, userId);
  const [user, assets, decisions, entries, jobs, moments, posts] = await Promise.all([
    references.user.get(),
    readAll(references.assets),
    readAll(references.decisions),
    readAll(references.creditEntries),
    readAll(references.jobs),
    readAll(references.moments),
    readAll(references.posts),
  ]);
  const balance = user.data()?.creditBalance;
  const ledger = entries.map(({ reason, delta }) => `${reason} ${delta}`).sort();
  return { user: user.data(), balance, ledger, assets, decisions, entries, jobs, moments, posts };
}

/** Returns the user's only carousel. */
export async function readCarousel(context: UserContext) {
  const { posts } = await readUserState(context);
  const [carousel, ...others] = posts.filter(({ type }) => type === 'carousel');
  if (!carousel || others.length > 0) throw new Error('Expected exactly one carousel.');
  return carousel;
}
