import type { ApiInput } from '@domain/api';
import { ApiError } from '@domain/apiError';
import { applyPostChange } from '@domain/applyPostChange';
import { createAssetId } from '@domain/asset';
import type { Post } from '@domain/post';
import { getPhoneDate } from '@/utils/formatDate';
import { buildCameraRollItem } from './createFakeCameraRoll';
import {
  type createFakeServices,
  FAKE_DEVICE_HASH,
  type FakeServicesOptions,
} from './createFakeServices';
import { buildCandidate, buildPost, buildSlide } from './factories';

const PHOTO_NUMBERS = [1, 2, 3, 4, 5];

/** Returns the asset id of the fake camera roll's item `photo-<photoNumber>`. */
export function getPhotoAssetId(photoNumber: number): string {
  return createAssetId(FAKE_DEVICE_HASH, `photo-${photoNumber}`);
}

function buildPhoto(photoNumber: number) {
  return buildCandidate({ assetId: getPhotoAssetId(photoNumber), whyLine: `Why ${photoNumber}` });
}

/** Defaults to today's carousel of photos 1 to 3, with photos 4 and 5 as its alternatives. */
export function buildLocalPost(overrides: Partial<Post> = {}): Post {
  return buildPost({
    date: getPhoneDate(),
    slides: [1, 2, 3].map((n) => buildSlide({ ...buildPhoto(n), id: `slide-${n}` })),
    alternatives: [4, 5].map(buildPhoto),
    ...overrides,
  });
}

/** Returns options for an account that has `posts`, on a phone that has `photoNumbers`. */
export function buildPostOptions(posts = [buildLocalPost()], photoNumbers = PHOTO_NUMBERS) {
  const items = photoNumbers.map((n) => buildCameraRollItem({ localId: `photo-${n}` }));
  return { documents: { posts }, items } satisfies FakeServicesOptions;
}

/** Answers `changePost` as the server does: once for each id, with the listener before the reply. */
export function servePostChanges({
  server,
  handlers,
}: Pick<ReturnType<typeof createFakeServices>, 'server' | 'handlers'>) {
  const appliedInputs: ApiInput<'changePost'>[] = [];

  function changePost(input: ApiInput<'changePost'>): Post {
    const { posts } = server.documents;
    const post = posts.find(({ id }) => id === input.postId);
    if (!post) throw new ApiError('not-found', `postId ${input.postId} does not exist.`);
    if (appliedInputs.some(({ changeId }) => changeId === input.changeId)) return post;
    const changedPost = { ...applyPostChange(post, input.change), revision: post.revision + 1 };
    appliedInputs.push(input);
    server.update({ posts: posts.map((other) => (other === post ? changedPost : other)) });
    return { ...changedPost };
  }

  handlers.changePost = changePost;
  return { appliedInputs, changePost };
}
