import type { Candidate } from '@domain/post';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSession } from '../common/SessionContext';
import { useUndoableChange } from '../posting/useUndoableChange';
import type { SlideSheetProps } from './SlideSheetProps';
import { SwapTile } from './SwapTile';

/** A longer grid scrolls by itself, so the button stays in reach. */
const MAX_GRID_HEIGHT_FRACTION = 0.44;

interface SwapSheetProps extends SlideSheetProps {
  /** The alternatives that are on this phone, best first. */
  alternatives: Candidate[];
}

export function SwapSheet(props: SwapSheetProps) {
  const { post, slide, slideNumber, alternatives, isOpen, onClose } = props;
  const { device } = useSession().services;
  const applyChanges = useUndoableChange();
  const maxGridHeight = useWindowDimensions().height * MAX_GRID_HEIGHT_FRACTION;
  const [selectedAssetId, setSelectedAssetId] = useState<string | null>(null);

  const isSimilarTake = (candidate: Candidate) => candidate.takeGroupId === slide.takeGroupId;
  const candidates = partition(alternatives, isSimilarTake).flat();
  const selected = candidates.find(({ assetId }) => assetId === selectedAssetId) ?? candidates[0];

  function close() {
    setSelectedAssetId(null);
    onClose();
  }

  function swapSlide({ assetId: replacementAssetId }: Candidate) {
    close();
    device.playHaptic('success');
    const change = { type: 'swap', slideId: slide.id, replacementAssetId } as const;
    applyChanges(post.id, [change], 'Slide swapped');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={post.type === 'story' ? 'Swap this story' : `Swap slide ${slideNumber}`}
      subtitle="Others from the same moment"
    >
      <ScrollView style={{ maxHeight: maxGridHeight, margin: -4 }} nestedScrollEnabled>
        <View role="radiogroup" className="flex-row flex-wrap">
          <SwapTile candidate={slide} label="Current slide" badge="Current" />
          {candidates.map((candidate, index) => (
            <SwapTile
              key={candidate.assetId}
              candidate={candidate}
              label={`Alternative ${index + 1}: ${candidate.whyLine}`}
              badge={isSimilarTake(candidate) ? 'Similar take' : undefined}
              isSelected={candidate === selected}
              onPress={() => {
                device.playHaptic('selection');
                setSelectedAssetId(candidate.assetId);
              }}
            />
          ))}
        </View>
      </ScrollView>
      {selected && (
        <>
          <Text tone="secondary" className="min-h-[42px]">
            {selected.whyLine}
          </Text>
          <Button label={`Use this ${selected.kind}`} onPress={() => swapSlide(selected)} />
        </>
      )}
    </Sheet>
  );
}
