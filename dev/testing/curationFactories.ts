import { createHash } from 'node:crypto';
import type { Asset } from '@domain/asset';
import { MINUTE_MS } from '@domain/localDate';
import type { Post } from '@domain/post';
import { analyzeImage } from '@functions/curation/analysis/analyzeImage';
import type { ImageAnalysis } from '@functions/curation/analysis/ImageAnalysis';
import type { CurationContext } from '@functions/curation/Curator';
import { heuristicCurator } from '@functions/curation/heuristic/heuristicCurator';
import { createEmptyProfile } from '@functions/curation/learning/LearningProfile';
import type { MeasuredAsset } from '@functions/curation/MeasuredAsset';
import { type DayRequest, planDay } from '@functions/curation/planDay';
import { memoize, range } from 'es-toolkit';
import sharp from 'sharp';
import { buildAsset, buildPost } from './factories';

const GRID = { width: 12, height: 9, channels: 3 } as const;

/** An unremarkable good photo, so that a test's overrides decide the outcome. */
const NEUTRAL_MEASUREMENTS = {
  qualityScore: 0.8,
  sharpness: 0.65,
  brightness: 0.45,
  contrast: 0.43,
  colorfulness: 0.4,
  warmth: 0.05,
  detail: 0.42,
  subjectArea: 0.3,
  isDocument: false,
};

/** Returns a JPEG of random tiles. Distinct seeds give unrelated pictures. */
export function drawTiles(seed: number, width = 160): Promise<Buffer> {
  const outputLength = GRID.width * GRID.height * GRID.channels;
  const pixels = createHash('shake256', { outputLength }).update(String(seed)).digest();
  return sharp(pixels, { raw: GRID }).resize({ width, kernel: 'nearest' }).jpeg().toBuffer();
}

const analyzeTiles = memoize(async (seed: number) => analyzeImage(await drawTiles(seed)));

interface MeasuredAssetOverrides extends Partial<Asset> {
  analysis?: Partial<ImageAnalysis>;
}

/** Returns `asset-{seed}`, taken `seed` minutes after the default time, with its own picture. */
export async function buildMeasuredAsset(
  seed: number,
  { analysis, ...overrides }: MeasuredAssetOverrides = {}
): Promise<MeasuredAsset> {
  const asset = buildAsset({
    id: `asset-${seed}`,
    takenAt: buildAsset().takenAt + seed * MINUTE_MS,
    hash: `hash-${seed}`,
    uploadState: 'uploaded',
    isAnalyzed: true,
    ...overrides,
  });
  return {
    ...asset,
    analysis: { ...(await analyzeTiles(seed)), ...NEUTRAL_MEASUREMENTS, ...analysis },
  };
}

/** Returns the assets of seeds `start` to `end - 1`. */
export function buildMeasuredAssets(
  start: number,
  end: number,
  getOverrides: (seed: number) => MeasuredAssetOverrides = () => ({})
): Promise<MeasuredAsset[]> {
  return Promise.all(range(start, end).map((seed) => buildMeasuredAsset(seed, getOverrides(seed))));
}

/** Returns a softer take of the same scene, slightly reframed and with one small patch changed. */
export async function buildRetake(seed: number, id: string): Promise<MeasuredAsset> {
  const asset = await buildMeasuredAsset(seed, { id, hash: `hash-${id}` });
  const image = await sharp(await drawTiles(seed))
    .extract({ left: 4, top: 3, width: 152, height: 114 })
    .composite([{ input: { create: { width: 12, height: 8, channels: 3, background: 'white' } } }])
    .jpeg()
    .toBuffer();
  const measurements = { ...NEUTRAL_MEASUREMENTS, sharpness: 0.5, qualityScore: 0.7 };
  const analysis = { ...(await analyzeImage(image)), ...measurements };
  return { ...asset, takenAt: asset.takenAt + 2000, analysis };
}

export function buildCurationContext(overrides: Partial<CurationContext> = {}): CurationContext {
  return {
    curator: heuristicCurator,
    profile: createEmptyProfile(),
    rules: [],
    loadImage: () => drawTiles(0),
    ...overrides,
  };
}

/** Plans a day and returns its drafts as stored posts. */
export async function curateAssets(assets: MeasuredAsset[], overrides: Partial<DayRequest> = {}) {
  const plan = await planDay({
    ...buildCurationContext(),
    date: assets[0]?.date ?? buildAsset().date,
    assets,
    existingPosts: [],
    editedAssetIds: [],
    homeLocation: null,
    usedCaptions: [],
    ...overrides,
  });
  return { ...plan, posts: plan.posts.map((draft) => buildPost(draft)) };
}

/** Plans a day and returns its first post. */
export async function curatePost(assets: MeasuredAsset[], overrides: Partial<DayRequest> = {}) {
  const [post] = (await curateAssets(assets, overrides)).posts;
  if (!post) throw new Error(`planDay made no post from assetCount=${assets.length}`);
  return post;
}

export function markCurated(assets: MeasuredAsset[]): MeasuredAsset[] {
  return assets.map((asset) => ({ ...asset, isCurated: true }));
}

export function getSlideAssetIds(...posts: Post[]): string[] {
  return posts.flatMap(({ slides }) => slides.map(({ assetId }) => assetId));
}
