import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TileFan, type TileFanProps } from '@/components/TileFan';
import { useBottomPadding } from '@/theme/useBottomPadding';

interface PermissionLayoutProps extends PropsWithChildren {
  tiles: TileFanProps['tiles'];
  title: string;
  actions: ReactNode;
}

export function PermissionLayout({ tiles, title, actions, children }: PermissionLayoutProps) {
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center gap-5 p-4">
        <TileFan tiles={tiles} tileWidth={Math.min(142, height * 0.16)} />
        <Text variant="title" role="heading">
          {title}
        </Text>
        {children}
      </ScrollView>
      <View className="gap-2 px-4 pt-2" style={{ paddingBottom }}>
        {actions}
      </View>
    </Screen>
  );
}
