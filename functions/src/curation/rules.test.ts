import { buildMeasuredAssets, curatePost } from '@dev/testing/curationFactories';
import { listOfferedAssetIds } from '../posts/slideAssets';
import { doesRuleRequireAi } from './rules';

test.each([
  'never include photos with receipts',
  'No receipts or documents.',
  'No receipts, no paperwork',
  'Don’t use pictures of documents',
  'Leave out receipts',
  'No screenshots',
])('"%s" needs no AI', (text) => {
  expect(doesRuleRequireAi(text)).toBe(false);
});

test.each([
  'No photos of my kids',
  'No receipts or selfies',
  'Always include receipts',
  "Don't skip receipts",
  'Never include receipts unless they are funny',
  'No',
  '🧾',
])('"%s" needs AI', (text) => {
  expect(doesRuleRequireAi(text)).toBe(true);
});

test.each([
  [['Never include photos with receipts'], false],
  [['No screenshots', 'No dogs'], true],
  [[], true],
])('with rules %j, a receipt is offered: %s', async (rules, isOffered) => {
  const assets = await buildMeasuredAssets(0, 5, (seed) => ({
    analysis: { isDocument: seed === 2 },
  }));
  const post = await curatePost(assets, { rules });
  expect(listOfferedAssetIds(post).includes('asset-2')).toBe(isOffered);
});
