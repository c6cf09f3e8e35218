import { type Aspect, fitCrop, getCropCenter, type Point } from '@domain/crop';
import type { PostChange } from '@domain/postChange';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useUndoableChange } from '../posting/useUndoableChange';
import { Chip } from './Chip';
import { CropCanvas } from './CropCanvas';
import type { SlideSheetProps } from './SlideSheetProps';

const CAROUSEL_ASPECTS = ['4:5', '1:1'] as const;
/** The distance that one press moves the frame, as a fraction of the image. */
const STEP_FRACTION = 0.05;
/** A smaller move is less than two pixels of an export. */
const MIN_MOVE_FRACTION = 0.001;
const STEPS = {
  horizontal: [
    { label: 'Move frame left', icon: 'arrow-back', offset: { x: -STEP_FRACTION, y: 0 } },
    { label: 'Move frame right', icon: 'arrow-forward', offset: { x: STEP_FRACTION, y: 0 } },
  ],
  vertical: [
    { label: 'Move frame up', icon: 'arrow-up', offset: { x: 0, y: -STEP_FRACTION } },
    { label: 'Move frame down', icon: 'arrow-down', offset: { x: 0, y: STEP_FRACTION } },
  ],
} as const;

interface Draft {
  aspect?: (typeof CAROUSEL_ASPECTS)[number];
  center?: Point;
}

export function CropSheet({ post, slide, isOpen, onClose }: SlideSheetProps) {
  const applyChanges = useUndoableChange();
  const [draft, setDraft] = useState<Draft>({});
  const aspect: Aspect = draft.aspect ?? post.aspect;
  const getCrop = ({ center }: Draft) =>
    fitCrop(slide, aspect, center ?? getCropCenter(slide.crop));
  const crop = getCrop(draft);

  function moveFrame(offset: Point) {
    setDraft((previousDraft) => {
      const { x, y } = getCropCenter(getCrop(previousDraft));
      return { ...previousDraft, center: { x: x + offset.x, y: y + offset.y } };
    });
  }

  function canMoveFrame(offset: Point): boolean {
    const { x, y } = getCropCenter(crop);
    const movedCrop = getCrop({ center: { x: x + offset.x, y: y + offset.y } });
    return Math.hypot(movedCrop.x - crop.x, movedCrop.y - crop.y) > MIN_MOVE_FRACTION;
  }

  function close() {
    setDraft({});
    onClose();
  }

  function saveCrop() {
    const changes: PostChange[] = [];
    if (draft.aspect && draft.aspect !== post.aspect) {
      changes.push({ type: 'aspect', aspect: draft.aspect });
    }
    if (draft.center) {
      changes.push({ type: 'crop', slideId: slide.id, center: getCropCenter(crop) });
    }
    close();
    if (changes.length > 0) applyChanges(post.id, changes, 'Crop changed');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title="Adjust crop"
      subtitle={
        post.type === 'story'
          ? 'Drag the frame. Instagram’s controls cover the parts beyond the lines.'
          : 'Drag the frame. The shape applies to every slide.'
      }
    >
      <CropCanvas slide={slide} crop={crop} isStory={post.type === 'story'} onMove={moveFrame} />
      <View className="flex-row flex-wrap items-center justify-center gap-2">
        {post.type === 'carousel' && (
          <View role="radiogroup" aria-label="Shape" className="grow flex-row gap-2">
            {CAROUSEL_ASPECTS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={option}
                isSelected={option === aspect}
                className="min-w-16"
                onPress={() => setDraft({ ...draft, aspect: option })}
              />
            ))}
          </View>
        )}
        {STEPS[crop.w < crop.h ? 'horizontal' : 'vertical'].map(({ label, icon, offset }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            className="rounded-full bg-control"
            disabled={!canMoveFrame(offset)}
            onPress={() => moveFrame(offset)}
          />
        ))}
      </View>
      <Button label="Done" onPress={saveCrop} />
    </Sheet>
  );
}
