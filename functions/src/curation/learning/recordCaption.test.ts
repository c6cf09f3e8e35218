import { buildMeasuredAssets, curatePost } from '@dev/testing/curationFactories';
import { buildPost, buildSlide } from '@dev/testing/factories';
import type { Post } from '@domain/post';
import { range } from 'es-toolkit';
import { countWords } from './captionText';
import { createEmptyProfile, type LearningProfile } from './LearningProfile';
import { recordCaption } from './recordCaption';

function buildPosts(count: number, caption: string, overrides: Partial<Post> = {}): Post[] {
  return range(count).map((index) =>
    buildPost({ id: `${caption}-${index}`, state: 'posted', caption, ...overrides })
  );
}

function recordAll(posts: Post[]): LearningProfile {
  return posts.reduce(recordCaption, createEmptyProfile());
}

async function writeCaption(posts: Post[]): Promise<string> {
  return (await curatePost(await buildMeasuredAssets(0, 3), { profile: recordAll(posts) })).caption;
}

test('voiceProfile is rebuilt after every five new captions, and not between', () => {
  const posts = [...buildPosts(5, 'Short one.'), ...buildPosts(5, 'This one has six whole words.')];
  const wordCounts = [4, 5, 9, 10].map(
    (count) => recordAll(posts.slice(0, count)).voiceProfile?.wordCount
  );
  expect(wordCounts).toEqual([undefined, 2, 2, 4]);
});

test('a post counts once, with its latest caption', () => {
  const profile = recordAll(['h', 'he', 'hey'].flatMap((text) => buildPosts(1, text, { id: 'p' })));
  expect(profile).toMatchObject({ newCaptionCount: 1, captionSamples: [{ text: 'hey' }] });
});

test.each<[Partial<Post>, number]>([
  [{ state: 'ready' }, 0],
  [{ state: 'discarded' }, 0],
  [{ state: 'stashed' }, 1],
  [{ state: 'ready', slides: [buildSlide({ isKept: true })] }, 1],
])('only kept, stashed and posted posts count (case %#)', (overrides, expectedCount) => {
  expect(recordAll(buildPosts(1, 'Hello.', overrides)).newCaptionCount).toBe(expectedCount);
});

test('one edited caption outweighs four accepted ones', () => {
  const { voiceProfile } = recordAll([
    ...buildPosts(4, 'Postcards from Paris.'),
    ...buildPosts(1, 'paris again 🌿', { isCaptionEdited: true }),
  ]);
  expect(voiceProfile).toMatchObject({ isLowerCase: true, examples: ['paris again 🌿'] });
});

test('new captions follow the case, punctuation, emoji and hashtags of the voice', async () => {
  const caption = await writeCaption(buildPosts(5, 'such a good day 🌿 #outside'));
  expect(caption).toMatch(/^[a-z ,]+ 🌿 #outside$/);
});

test('new captions follow the length of the voice', async () => {
  const longText = 'We got up early and walked for hours and it was worth every single step of it.';
  expect(countWords(await writeCaption(buildPosts(5, longText)))).toBeGreaterThan(10);
  expect(countWords(await writeCaption(buildPosts(5, 'Good day.')))).toBeLessThanOrEqual(2);
});

test('a hashtag that named an earlier place is replaced by the new place', async () => {
  const caption = await writeCaption(buildPosts(5, 'So good. #paris', { placeLabel: 'Paris' }));
  expect(caption).toMatch(/\. #yosemitevalley$/);
});
