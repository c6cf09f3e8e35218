import { WEAK_QUALITY_SCORE } from '@domain/limits';
import { analyzeImage } from '@functions/curation/analysis/analyzeImage';
import { groupTakes } from '@functions/curation/analysis/groupTakes';
import { range } from 'es-toolkit';
import { drawScene } from './drawScene';

const SIZE = { width: 480, height: 600 };

test('a seed always gives the same bytes', async () => {
  const options = { seed: 7, ...SIZE };
  expect((await drawScene(options)).equals(await drawScene(options))).toBe(true);
});

test('distinct seeds give usable photos that are not takes of one shot', async () => {
  const items = await Promise.all(
    range(30).map(async (seed) => ({
      hash: null,
      analysis: await analyzeImage(await drawScene({ seed, ...SIZE })),
    }))
  );

  const scores = items.map(({ analysis }) => analysis.qualityScore);
  expect(Math.min(...scores)).toBeGreaterThan(WEAK_QUALITY_SCORE);
  expect(groupTakes(items)).toHaveLength(items.length);
});
