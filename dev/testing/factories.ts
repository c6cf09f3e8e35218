import type { Asset, AssetMetadata } from '@domain/asset';
import type { Job } from '@domain/job';
import { getLocalDate } from '@domain/localDate';
import type { Candidate, Post, Slide } from '@domain/post';
import type { User } from '@domain/user';

const TAKEN_AT = Date.UTC(2026, 5, 27, 18);
const YOSEMITE = { lat: 37.7456, lng: -119.5936 };

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    createdAt: TAKEN_AT,
    creditBalance: 0,
    entitlement: { live: false, expiresAt: null },
    preferences: { hasAiConsent: null },
    mediaEpoch: 0,
    isDeletingMedia: false,
    isAutoCurationPaused: false,
    deletedAt: null,
    ...overrides,
  };
}

export function buildAssetMetadata(overrides: Partial<AssetMetadata> = {}): AssetMetadata {
  const id = overrides.id ?? 'asset-1';
  return {
    id,
    localId: `local-${id}`,
    kind: 'photo',
    takenAt: TAKEN_AT,
    utcOffsetMinutes: -420,
    location: YOSEMITE,
    width: 4032,
    height: 3024,
    durationSec: null,
    version: 1,
    ...overrides,
  };
}

export function buildAsset(overrides: Partial<Asset> = {}): Asset {
  const metadata = buildAssetMetadata(overrides);
  return {
    ...metadata,
    date: getLocalDate(metadata),
    jobId: 'job-1',
    uploadState: 'pending',
    isAnalyzed: false,
    isCurated: false,
    hash: null,
    remoteUrl: null,
    storedBytes: 0,
    qualityScore: null,
    duplicateOf: null,
    excluded: false,
    updatedAt: TAKEN_AT,
    ...overrides,
  };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    chapter: null,
    state: 'queued',
    assetCount: 1,
    creditCost: 1,
    refundedCredits: 0,
    dates: ['2026-06-27'],
    pendingDates: ['2026-06-27'],
    createdAt: TAKEN_AT,
    updatedAt: TAKEN_AT,
    ...overrides,
  };
}

export function buildCandidate(overrides: Partial<Candidate> = {}): Candidate {
  const assetId = overrides.assetId ?? 'asset-1';
  return {
    assetId,
    kind: 'photo',
    takenAt: TAKEN_AT,
    utcOffsetMinutes: -420,
    location: YOSEMITE,
    width: 1568,
    height: 1176,
    durationSec: null,
    crop: { x: 0.2, y: 0, w: 0.6, h: 1 },
    whyLine: `Why-line of ${assetId}`,
    takeGroupId: assetId,
    ...overrides,
  };
}

export function buildSlide(overrides: Partial<Slide> = {}): Slide {
  return { ...buildCandidate(overrides), id: 'slide-1', isKept: false, ...overrides };
}

/** Defaults to a ready carousel of `asset-1` to `asset-3`, with `asset-4` as its alternative. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: 'post-1',
    source: 'live',
    jobId: 'job-1',
    momentId: 'moment-1',
    type: 'carousel',
    date: '2026-06-27',
    placeLabel: 'Yosemite Valley',
    location: YOSEMITE,
    aspect: '4:5',
    slides: [1, 2, 3].map((n) => buildSlide({ id: `slide-${n}`, assetId: `asset-${n}` })),
    alternatives: [buildCandidate({ assetId: 'asset-4' })],
    rejectedAssetIds: [],
    caption: 'A morning in Yosemite Valley.',
    isCaptionEdited: false,
    state: 'ready',
    postedAt: null,
    locked: false,
    isTouched: false,
    revision: 1,
    createdAt: TAKEN_AT,
    ...overrides,
  };
}
