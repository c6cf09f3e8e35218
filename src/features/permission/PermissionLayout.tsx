import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TileFan, type TileFanProps } from '@/components/TileFan';
import { useBottomPadding } from '@/theme/useBottomPadding';

const MIN_WINDOW_HEIGHT_FOR_PICTURE = 640;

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
      {/* The actions scroll with the text, so that nobody consents to a point that is out of view. */}
      <ScrollView contentContainerClassName="grow gap-5 px-4 pt-4">
        <View className="grow justify-center gap-5">
          {height >= MIN_WINDOW_HEIGHT_FOR_PICTURE && (
            <TileFan tiles={tiles} tileWidth={Math.min(142, height * 0.16)} />
          )}
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
        </View>
        <View className="gap-2" style={{ paddingBottom }}>
          {actions}
        </View>
      </ScrollView>
    </Screen>
  );
}
