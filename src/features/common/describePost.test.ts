import { buildPost } from '@dev/testing/factories';
import { getPostTitle } from './describePost';

test('a post without a location is titled by its local time of day', () => {
  expect(getPostTitle(buildPost({ placeLabel: null }))).toBe('Saturday morning');
});
