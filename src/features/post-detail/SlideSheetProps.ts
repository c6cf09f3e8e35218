import type { Post, Slide } from '@domain/post';

/** The props of each sheet that acts on the selected slide. */
export interface SlideSheetProps {
  post: Post;
  slide: Slide;
  /** The position of `slide` in the post, from 1. */
  slideNumber: number;
  isOpen: boolean;
  onClose(): void;
}
