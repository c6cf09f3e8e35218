import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  picture: ReactNode;
  title: string;
  message: string;
}

/** Explains why there is no content. `children` are the next steps. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center px-4 py-10">
      {picture}
      <Text variant="heading" role="heading" className="mt-6 text-center">
        {title}
      </Text>
      <Text tone="secondary" className="mt-2 max-w-[320px] text-center">
        {message}
      </Text>
      {children && <View className="mt-6 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
