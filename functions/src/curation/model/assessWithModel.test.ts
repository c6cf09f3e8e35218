import { buildCurationContext, buildMeasuredAsset } from '@dev/testing/curationFactories';
import { range } from 'es-toolkit';
import type { Shot } from '../Curator';
import { assessWithModel } from './assessWithModel';

test("a moment's second batch is sent before the reply to its first", async () => {
  const asset = await buildMeasuredAsset(0);
  const shots = range(21).map((index): Shot => ({ id: `shot-${index}`, takes: [asset] }));
  const pendingReplies: ((reply: null) => void)[] = [];
  const replyWhenBothArrive = () =>
    new Promise<null>((resolve) => {
      if (pendingReplies.push(resolve) === 2) for (const reply of pendingReplies) reply(null);
    });

  const request = { ...buildCurationContext(), shots, note: null };
  expect(await assessWithModel(replyWhenBothArrive, request)).toHaveLength(21);
});
