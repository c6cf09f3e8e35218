import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  children: string;
}

/** One point of an explanation. */
export function FeatureRow({ icon, title, children }: FeatureRowProps) {
  return (
    <View className="flex-row gap-3.5">
      <Icon name={icon} size={22} tone="accent" />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text tone="secondary">{children}</Text>
      </View>
    </View>
  );
}
