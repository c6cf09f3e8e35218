import type { Post, Slide } from '@domain/post';
import { useValue } from '@legendapp/state/react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { useSession } from '../common/SessionContext';

/** The buttons share the row equally, and wrap when large text needs more width. */
const BUTTON_CLASSES = 'min-w-[30%] grow px-2';
/** Fits the longer word, so that on a narrow phone the label wraps and the row does not. */
const NO_ALTERNATIVES_WIDTH = 96;

interface SlideActionsProps {
  post: Post;
  slide: Slide;
  hasAlternatives: boolean;
  onSwap(): void;
  onRefine(): void;
}

export function SlideActions({
  post,
  slide,
  hasAlternatives,
  onSwap,
  onRefine,
}: SlideActionsProps) {
  const { posts, services } = useSession();
  const { fontScale } = useWindowDimensions();
  const refiningSlideId = useValue(() => posts.getPendingRefinement(post.id)?.slideId);
  const isRefining = refiningSlideId === slide.id;

  function toggleKept() {
    services.device.playHaptic(slide.isKept ? 'selection' : 'success');
    posts.change(post.id, { type: 'keep', slideId: slide.id, isKept: !slide.isKept });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={slide.isKept ? 'Kept' : 'Keep'}
        icon={slide.isKept ? 'checkmark-circle' : 'checkmark'}
        variant={slide.isKept ? 'link' : 'secondary'}
        size="small"
        className={`${BUTTON_CLASSES} bg-control`}
        disabled={isRefining}
        onPress={toggleKept}
      />
      <Button
        label={hasAlternatives ? 'Swap' : 'No alternatives'}
        icon={hasAlternatives ? 'swap-horizontal' : undefined}
        variant="secondary"
        size="small"
        className={hasAlternatives ? BUTTON_CLASSES : 'grow-[8] px-0 py-0'}
        style={hasAlternatives ? undefined : { flexBasis: NO_ALTERNATIVES_WIDTH * fontScale }}
        disabled={!hasAlternatives || isRefining}
        onPress={onSwap}
      />
      <Button
        label="Refine"
        icon="create-outline"
        variant="secondary"
        size="small"
        className={BUTTON_CLASSES}
        disabled={refiningSlideId !== undefined}
        onPress={onRefine}
      />
    </View>
  );
}
