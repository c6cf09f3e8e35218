import { buildJob, buildPost } from '@dev/testing/factories';
import { groupRollDays } from './RollDay';
import { summarizeChapter } from './summarizeChapter';

const JUNE = { title: 'June 2026', rangeStart: '2026-06-01', rangeEnd: '2026-06-30' };
const TRIP = { title: 'Yosemite', rangeStart: '2026-06-27', rangeEnd: '2026-06-28' };
const DAYS = groupRollDays([
  { id: 'july', date: '2026-07-01', location: null },
  { id: 'trip', date: '2026-06-27', location: null },
  { id: 'home', date: '2026-06-01', location: null },
]);

function summarizeJune({ jobs = [], posts = [], paidIds = [] }) {
  const getChargeableAssets = (assets) => assets.filter(({ id }) => !paidIds.includes(id));
  return summarizeChapter(JUNE, { days: DAYS, jobs, posts, getChargeableAssets });
}

test('assets that a trip paid for are not charged again in its month', () => {
  const { assets, chargeableAssets } = summarizeJune({ paidIds: ['trip'] });
  expect(assets).toHaveLength(2);
  expect(chargeableAssets).toMatchObject([{ id: 'home' }]);
});

test('the posts are all those in the range, whichever job made them', () => {
  const posts = [buildPost({ id: 'later', date: '2026-07-01' }), buildPost({ source: 'live' })];
  expect(summarizeJune({ posts }).posts).toEqual([posts[1]]);
});

test('a month follows the open job of a trip only when that job holds all its assets', () => {
  const jobs = [buildJob({ chapter: TRIP, state: 'curating' })];
  expect(summarizeJune({ jobs, paidIds: ['trip'] }).state).toBe('available');
  expect(summarizeJune({ jobs, paidIds: ['trip', 'home'] }).state).toBe('curating');
});

test('a month keeps its job when its range grows', () => {
  const jobs = [buildJob({ chapter: { ...JUNE, rangeEnd: '2026-06-27' } })];
  expect(summarizeJune({ jobs }).state).toBe('queued');
});

test('a successful retry replaces the failure, and the net cost omits both refunds', () => {
  const failedJob = buildJob({ chapter: JUNE, state: 'failed', creditCost: 2, refundedCredits: 2 });
  const retry = { ...failedJob, state: 'ready', refundedCredits: 1, createdAt: Date.UTC(2027, 0) };
  expect(summarizeJune({ jobs: [failedJob] }).state).toBe('failed');
  expect(summarizeJune({ jobs: [failedJob, retry], paidIds: ['trip', 'home'] })).toMatchObject({
    state: 'ready',
    netCost: 1,
  });
});

test('a chapter that was cancelled before its first post is available again', () => {
  const jobs = [buildJob({ chapter: JUNE, state: 'cancelled', refundedCredits: 1 })];
  expect(summarizeJune({ jobs })).toMatchObject({ state: 'available', netCost: 0 });
});
