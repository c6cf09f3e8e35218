import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface LargeHeaderProps {
  title: string;
  subtitle: string;
  accessory?: ReactNode;
}

/** The title of a tab, over a line of metadata. The parent supplies the gutter. */
export function LargeHeader({ title, subtitle, accessory }: LargeHeaderProps) {
  return (
    <View className="pt-2 pb-4">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="display" role="heading" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      <Text variant="caption" tone="secondary">
        {subtitle}
      </Text>
    </View>
  );
}
