import { canRemoveSlide } from '@domain/applyPostChange';
import type { PostChange } from '@domain/postChange';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useSession } from '../common/SessionContext';
import { useUndoableChange } from '../posting/useUndoableChange';
import type { SlideSheetProps } from './SlideSheetProps';

interface OptionsSheetProps extends SlideSheetProps {
  /** Absent when the crop cannot be edited. */
  onEditCrop?(): void;
  onDiscard(): void;
}

export function OptionsSheet(props: OptionsSheetProps) {
  const { post, slide, slideNumber, isOpen, onClose, onEditCrop, onDiscard } = props;
  const { posting } = useSession();
  const applyChanges = useUndoableChange();
  const isCarousel = post.type === 'carousel';

  function applyAndClose(change: PostChange, message: string) {
    onClose();
    applyChanges(post.id, [change], message);
  }

  function saveToPhotos() {
    onClose();
    void posting.start({ postId: post.id, destination: 'photos' });
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Options">
      <ListGroup>
        {onEditCrop && <ListRow icon="crop" title="Adjust crop" onPress={onEditCrop} />}
        {isCarousel && slideNumber > 1 && (
          <ListRow
            icon="star-outline"
            title={`Make slide ${slideNumber} the cover`}
            accessory={null}
            onPress={() => applyAndClose({ type: 'cover', slideId: slide.id }, 'Cover changed')}
          />
        )}
        {isCarousel && (
          <ListRow
            icon="remove-circle-outline"
            title={`Remove slide ${slideNumber}`}
            detail={canRemoveSlide(post) ? undefined : 'A carousel needs at least two slides'}
            disabled={!canRemoveSlide(post)}
            accessory={null}
            onPress={() => applyAndClose({ type: 'remove', slideId: slide.id }, 'Slide removed')}
          />
        )}
        <ListRow
          icon="download-outline"
          title={isCarousel ? 'Save to Photos, in order' : 'Save to Photos'}
          accessory={null}
          onPress={saveToPhotos}
        />
        <ListRow
          icon="trash-outline"
          title="Discard post"
          isDestructive
          accessory={null}
          onPress={() => {
            onClose();
            onDiscard();
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
