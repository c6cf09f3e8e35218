import { MAX_CAPTION_LENGTH, MAX_HASHTAG_COUNT } from '@domain/limits';
import type { Post } from '@domain/post';
import { TextField } from '@/components/TextField';
import { useSession } from '../common/SessionContext';

/** Two lines. The field grows with its text. */
const MIN_HEIGHT = 64;
const HASHTAG_PATTERN = /#[^\s#]+/g;

/** Saves each keystroke; the outbox merges them into one request. */
export function CaptionField({ post }: { post: Post }) {
  const { posts } = useSession();
  const hashtagCount = post.caption.match(HASHTAG_PATTERN)?.length ?? 0;
  return (
    <TextField
      label="Caption"
      placeholder="Write a caption"
      value={post.caption}
      maxLength={MAX_CAPTION_LENGTH}
      hasCounter
      multiline
      scrollEnabled={false}
      style={{ minHeight: MIN_HEIGHT }}
      error={
        hashtagCount > MAX_HASHTAG_COUNT
          ? `Instagram allows ${MAX_HASHTAG_COUNT} hashtags. This caption has ${hashtagCount}.`
          : null
      }
      onChangeText={(caption) =>
        posts.change(post.id, { type: 'caption', caption: caption.slice(0, MAX_CAPTION_LENGTH) })
      }
    />
  );
}
