import type { ImageSource } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { FillImage } from '@/components/FillImage';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSession } from './SessionContext';

/** Strong enough that a photo which the user has hidden cannot be recognized. */
const BLUR_RADIUS = 40;

function useRemoteSource(assetId: string): ImageSource | null {
  const { collections, services } = useSession();
  const [source, setSource] = useState<ImageSource | null>(null);
  useEffect(() => {
    const uri = collections.assets.documents$.peek().find(({ id }) => id === assetId)?.remoteUrl;
    if (!uri) return;
    services.authentication.getIdToken().then(
      (token) => setSource({ uri, headers: { Authorization: `Bearer ${token}` } }),
      () => setSource(null)
    );
  }, [assetId, collections, services]);
  return source;
}

/** Stands in for an asset that the phone no longer has, over its dimmed remote copy. */
export function MissingImage({ assetId, hasMessage }: { assetId: string; hasMessage: boolean }) {
  const source = useRemoteSource(assetId);
  return (
    <View className="absolute inset-0 bg-neutral-700">
      {source && <FillImage source={source} blurRadius={BLUR_RADIUS} />}
      <View className="flex-1 items-center justify-center gap-2 bg-black/60 px-2">
        <Icon name="eye-off-outline" size={hasMessage ? 28 : 16} tone="onImage" />
        {hasMessage && (
          <Text variant="label" tone="onImage" className="text-center">
            Photo no longer on device
          </Text>
        )}
      </View>
    </View>
  );
}
