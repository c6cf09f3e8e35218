import type { Candidate } from '@domain/post';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { SelectionRing } from '@/components/SelectionRing';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/utils/formatDate';
import { SlideImage } from '../common/SlideImage';

interface SwapTileProps {
  candidate: Candidate;
  /** Read by screen readers. */
  label: string;
  badge?: string;
  isSelected?: boolean;
  /** Absent for the current slide, which is shown only for comparison. */
  onPress?(): void;
}

export function SwapTile({ candidate, label, badge, isSelected = false, onPress }: SwapTileProps) {
  const image = (
    <View className="aspect-[4/5] overflow-hidden rounded-tile bg-control">
      <SlideImage slide={candidate} frameRatio={4 / 5} />
      {candidate.durationSec !== null && (
        <Pill
          icon="play"
          label={formatDuration(candidate.durationSec)}
          className="absolute top-1 right-1 px-2"
        />
      )}
      {badge && (
        <View className="absolute inset-x-0.5 bottom-1.5">
          <Pill label={badge} className="self-center px-1.5" />
        </View>
      )}
    </View>
  );
  return (
    <View className="w-1/3 p-1">
      {onPress ? (
        <Touchable role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress}>
          {image}
          <SelectionRing isSelected={isSelected} />
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label}>
          {image}
        </View>
      )}
    </View>
  );
}
