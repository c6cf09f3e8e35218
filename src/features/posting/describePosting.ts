import type { Post } from '@domain/post';
import type { ActivePostingState } from '@/systems/export/PostingState';

interface PostingText {
  title: string;
  message: string;
}

/** Returns the heading and the explanation of the posting sheet. */
export function describePosting(state: ActivePostingState, post: Post): PostingText {
  const isSaving = state.request.destination === 'photos';
  const captionHint = post.caption ? 'Your caption is copied, ready to paste.' : '';
  switch (state.phase) {
    case 'exporting':
      return { title: 'Getting it ready', message: 'Cropping from the originals on this phone.' };
    case 'delivering':
      return {
        title: isSaving ? 'Saving to Photos' : 'Choose where to post',
        message: captionHint,
      };
    case 'share-cancelled':
      return { title: 'Nothing was shared', message: 'Your post is just as you left it.' };
    case 'confirming':
      return isSaving
        ? {
            title: 'Saved to Photos',
            message: `Open Instagram and pick from the Dayroll album. ${captionHint}`.trim(),
          }
        : { title: 'Did you post it?', message: 'Yes moves it to Archive. No keeps it in Stash.' };
    case 'failed':
      return describeFailure(state, post);
  }
}

function describeFailure(
  { reason, slideId, request }: Extract<ActivePostingState, { phase: 'failed' }>,
  post: Post
): PostingText {
  const slideNumber = post.slides.findIndex(({ id }) => id === slideId) + 1;
  const subject = post.type === 'story' ? 'The original' : `Slide ${slideNumber}`;
  switch (reason) {
    case 'no-slides':
      return {
        title: 'Nothing left to post',
        message:
          'Dayroll posts from your originals, and these are no longer on this phone. Bring them back in Photos, or swap in others.',
      };
    case 'cloud-unavailable':
      return {
        title: 'Couldn’t get it from iCloud',
        message: `${subject} is in iCloud and didn’t download. Check your connection and try again.`,
      };
    case 'unreadable':
      return {
        title: 'Couldn’t prepare your post',
        message: `${subject} wouldn’t open. Try again, or swap it for another.`,
      };
    case 'storage-full':
      return { title: 'Your phone is full', message: 'Free up some space, then try again.' };
    case 'delivery-failed':
      return request.destination === 'photos'
        ? {
            title: 'Couldn’t save to Photos',
            message: 'Check that your phone has space and that Dayroll may add photos.',
          }
        : { title: 'Couldn’t open the share sheet', message: 'Try again, or save it to Photos.' };
  }
}
