import type { Post } from '@domain/post';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import type { ActivePostingState } from '@/systems/export/PostingState';
import { useSession } from '../common/SessionContext';

/** The next steps that the posting sheet offers in each phase. */
export function PostingActions({ state, post }: { state: ActivePostingState; post: Post }) {
  const { posting, services } = useSession();
  const { request } = state;
  const isSharing = request.destination === 'share-sheet';

  function confirm(isPosted: boolean) {
    void posting.confirm(isPosted);
    if (isPosted) services.device.playHaptic('success');
    const isArchived = isPosted || post.state === 'posted';
    showToast({ message: isArchived ? 'It’s in your Archive' : 'Kept in your Stash' });
  }

  const renderSaveButton = (variant: 'link' | 'secondary', onPress: () => void) => (
    <Button
      label={post.type === 'story' ? 'Save to Photos' : 'Save to Photos, in order'}
      icon="download-outline"
      variant={variant}
      onPress={onPress}
    />
  );

  switch (state.phase) {
    case 'exporting':
      return <Button label="Cancel" variant="secondary" onPress={posting.dismiss} />;
    case 'delivering':
      return null;
    case 'share-cancelled':
      return (
        <>
          <Button
            label="Share again"
            icon="share-outline"
            onPress={() => posting.redeliver('share-sheet')}
          />
          {renderSaveButton('secondary', () => posting.redeliver('photos'))}
        </>
      );
    case 'confirming':
      return (
        <>
          {!isSharing && <Text variant="headline">Did you post it?</Text>}
          <Button label="Yes, I posted it" onPress={() => confirm(true)} />
          <Button
            label={post.state === 'posted' ? 'No' : 'No, keep it in Stash'}
            variant="secondary"
            onPress={() => confirm(false)}
          />
          {isSharing && post.type === 'carousel' && (
            <Text variant="caption" tone="secondary" className="-mb-2 pt-2 text-center">
              Instagram only offered a story or a reel?
            </Text>
          )}
          {isSharing && renderSaveButton('link', () => posting.redeliver('photos'))}
        </>
      );
    case 'failed': {
      const { reason, slideId } = state;
      if (reason === 'no-slides')
        return <Button label="Back to the post" onPress={posting.dismiss} />;
      const skippedSlideIds = [...(request.skippedSlideIds ?? []), ...(slideId ? [slideId] : [])];
      const canSkip =
        slideId && reason !== 'storage-full' && skippedSlideIds.length < post.slides.length;
      return (
        <>
          <Button label="Try again" onPress={() => posting.start(request)} />
          {canSkip && (
            <Button
              label="Continue without it"
              variant="secondary"
              onPress={() => posting.start({ ...request, skippedSlideIds })}
            />
          )}
          {reason === 'delivery-failed' &&
            isSharing &&
            renderSaveButton('secondary', () =>
              posting.start({ ...request, destination: 'photos' })
            )}
        </>
      );
    }
  }
}
