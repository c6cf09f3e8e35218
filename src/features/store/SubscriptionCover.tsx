import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { FillImage } from '@/components/FillImage';
import { illustrations } from '@/components/illustrations';
import { Pill } from '@/components/Pill';
import { Scrim } from '@/components/Scrim';
import { Text } from '@/components/Text';
import { AssetImage } from '@/features/common/AssetImage';
import { useSession } from '@/features/common/SessionContext';

const COVER_RATIO = 3.3;

/** The subscription's name over the user's newest cover, or over an illustration. */
export function SubscriptionCover({ isSubscribed }: { isSubscribed: boolean }) {
  const { library, posts } = useSession();
  const coverAssetId = useValue(() => {
    const covers = posts.posts$
      .get()
      .flatMap((post) => post.slides.slice(0, 1))
      .filter((cover) => library.getLocalId(cover.assetId));
    // A landscape photo loses the least in this wide frame.
    return (covers.find(({ width, height }) => width > height) ?? covers[0])?.assetId;
  });

  return (
    <View className="justify-end bg-raised p-3.5" style={{ aspectRatio: COVER_RATIO }}>
      {coverAssetId ? (
        <AssetImage assetId={coverAssetId} />
      ) : (
        <FillImage source={illustrations.coast} />
      )}
      <Scrim startFraction={0.25} />
      <Text variant="heading" tone="onImage" role="heading">
        Dayroll Live
      </Text>
      {isSubscribed && (
        <Pill icon="checkmark-circle" label="Subscribed" className="absolute top-2.5 right-2.5" />
      )}
    </View>
  );
}
