import { getAspectRatio, type Size } from '@domain/crop';
import type { Post } from '@domain/post';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '@/theme/useBottomPadding';

/** The bars, why-line, actions and caption at the default text size. */
const CONTROLS_HEIGHT = 346;
const FILMSTRIP_HEIGHT = 58;
/** On a short screen the slide and filmstrip keep this height, and the caption scrolls. */
const MIN_MEDIA_HEIGHT = 286;
/** Leaves room for the edges of the previous and next slides. */
const SIDE_MARGIN = 36;

/** Returns the largest slide that leaves all controls of Post Detail on the screen. */
export function useSlideSize({ type, aspect }: Post): Size {
  const window = useWindowDimensions();
  const safeHeight = window.height - useSafeAreaInsets().top - useBottomPadding();
  const mediaHeight = Math.max(safeHeight - CONTROLS_HEIGHT, MIN_MEDIA_HEIGHT);
  const maxHeight = mediaHeight - (type === 'carousel' ? FILMSTRIP_HEIGHT : 0);
  const ratio = getAspectRatio(aspect);
  const width = Math.floor(Math.min(window.width - 2 * SIDE_MARGIN, maxHeight * ratio));
  return { width, height: width / ratio };
}
