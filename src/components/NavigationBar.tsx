import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  onBack(): void;
  accessory?: ReactNode;
}

/** The top bar of a pushed screen. */
export function NavigationBar({ title, subtitle, onBack, accessory }: NavigationBarProps) {
  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      <View className="min-w-11 flex-1 items-start">
        <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      </View>
      <View className="shrink items-center">
        {title && (
          <Text
            variant="headline"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
        {subtitle && (
          <Text
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-1 items-end">{accessory}</View>
    </View>
  );
}
