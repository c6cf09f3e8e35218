import { useRef } from 'react';
import { Sheet } from '@/components/Sheet';
import { useSession } from '../common/SessionContext';
import { RefineForm } from './RefineForm';
import type { SlideSheetProps } from './SlideSheetProps';

export function RefineSheet({ post, slide, slideNumber, isOpen, onClose }: SlideSheetProps) {
  const { posts } = useSession();
  // Outlives the sheet's content, so that closing the sheet by accident loses no text.
  const draftRef = useRef('');
  const isStory = post.type === 'story';

  function submitNote(note: string) {
    // A second tap can arrive while the sheet closes.
    if (!posts.getPendingRefinement(post.id)) posts.refine(post.id, { slideId: slide.id, note });
    draftRef.current = '';
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={isStory ? 'Refine this story' : `Refine slide ${slideNumber}`}
      subtitle="It’s free. Slides you kept and a caption you edited stay as they are."
    >
      <RefineForm draftRef={draftRef} isStory={isStory} onSubmit={submitNote} />
    </Sheet>
  );
}
