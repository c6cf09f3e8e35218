import { buildPost, buildUser } from '@dev/testing/factories';
import { renderScreen } from '@dev/testing/renderScreen';
import type { Post } from '@domain/post';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { LockedStorySheet } from './LockedStorySheet';

const story = buildPost({ type: 'story', locked: true });

function SheetOwner() {
  const [post, setPost] = useState<Post | null>(story);
  return <LockedStorySheet post={post} onClose={() => setPost(null)} />;
}

test('it says that the story is ready, with the price and the renewal terms', async () => {
  await renderScreen(SheetOwner, { documents: { posts: [story] } });
  expect(await screen.findByText('Subscribe · $6.99 a month')).toBeOnTheScreen();
  expect(screen.getByText('Ready — subscribe to unlock')).toBeOnTheScreen();
  expect(screen.getByText(/Renews monthly/)).toBeOnTheScreen();
});

test('subscribing opens the story', async () => {
  const { handlers, server, getCurrentRoute } = await renderScreen(SheetOwner, {
    documents: { posts: [story] },
  });
  handlers.redeemReceipt = () => {
    server.update({
      user: buildUser({ entitlement: { live: true, expiresAt: null } }),
      posts: [{ ...story, locked: false, revision: 2 }],
    });
    return null;
  };
  const button = await screen.findByRole('button', { name: /^Subscribe/ });
  await act(async () => fireEvent.press(button));
  expect(getCurrentRoute()).toMatchObject({ name: 'PostDetail', params: { postId: story.id } });
});
