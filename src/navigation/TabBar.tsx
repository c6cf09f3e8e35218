import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Feed: 'sparkles',
  Chapters: 'book',
  Map: 'map',
  Stash: 'bookmark',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-surface border-t bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[route.name as keyof TabRoutes];
        const tone = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={route.name}
            aria-selected={isSelected}
            className="min-h-[52px] flex-1 items-center justify-center gap-0.5 pt-1"
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
            <Text
              tone={tone}
              className="font-inter-medium text-[11px] leading-[14px]"
              maxFontSizeMultiplier={1.3}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
