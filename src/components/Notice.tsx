import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  isError?: boolean;
}

/** A message inside a screen. `children` are its actions. */
export function Notice({ icon, title, message, isError = false, children }: NoticeProps) {
  return (
    <Card className="gap-3 p-3.5" role={isError ? 'alert' : undefined}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} tone={isError ? 'danger' : 'accent'} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          {message && (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
