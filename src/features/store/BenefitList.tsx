import { useValue } from '@legendapp/state/react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSession } from '@/features/common/SessionContext';
import { formatAssetCount } from '@/utils/formatCount';

function Benefit({ title, detail }: { title: string; detail?: string | null }) {
  return (
    <View className="flex-row gap-2.5">
      <Icon name="checkmark" tone="accent" />
      <View className="flex-1">
        <Text>{title}</Text>
        {detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What the subscription includes, and how many of the user's recent assets it covers. */
export function BenefitList() {
  const { curation } = useSession();
  const coverage = useValue(() => {
    const assets = curation.getLiveAssets();
    return assets.length > 0
      ? `Covers your ${formatAssetCount(assets)} from the last two weeks`
      : null;
  });
  return (
    <View className="gap-2">
      <Benefit title="New photos curated as you shoot" detail={coverage} />
      <Benefit title="Every story unlocked" />
      <Benefit title="Your own rules" />
    </View>
  );
}
