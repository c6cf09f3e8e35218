import type { Post, Slide } from '@domain/post';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MiniMap } from '../map/MiniMap';

export function WhyLine({ post, slide }: { post: Post; slide: Slide }) {
  const navigation = useNavigation();
  const location = slide.location ?? post.location;
  const openMap = () =>
    navigation.navigate('Tabs', { screen: 'Map', params: { postId: post.id } }, { pop: true });

  return (
    <View className="flex-row items-start gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="overline" tone="secondary">
          Why this one
        </Text>
        <Text aria-live="polite">{slide.whyLine}</Text>
      </View>
      {location ? (
        <MiniMap location={location} placeLabel={post.placeLabel} onPress={openMap} />
      ) : (
        <View className="min-h-[68px] min-w-[104px] items-center justify-center gap-0.5 rounded-tile bg-surface px-2">
          <Icon name="location-outline" size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
            No location
          </Text>
        </View>
      )}
    </View>
  );
}
