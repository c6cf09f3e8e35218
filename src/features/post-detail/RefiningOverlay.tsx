import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

interface RefiningOverlayProps {
  note: string;
  isWaitingToSync: boolean;
}

export function RefiningOverlay({ note, isWaitingToSync }: RefiningOverlayProps) {
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center gap-2 bg-black/60 px-5"
    >
      {isWaitingToSync ? (
        <Icon name="time-outline" size={26} tone="onImage" />
      ) : (
        <ActivityIndicator color="white" />
      )}
      <Text variant="label" tone="onImage" className="text-center" maxFontSizeMultiplier={1.3}>
        {isWaitingToSync ? 'We’ll refine this when you’re back online' : 'Refining…'}
      </Text>
      <Text tone="onImage" className="text-center" numberOfLines={3} maxFontSizeMultiplier={1.3}>
        “{note}”
      </Text>
    </View>
  );
}
