import { mapKeys } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useColors } from './useColors';

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColors();
  const variables = mapKeys({ ...colors, control: colors.surface }, (_, name) => `--${name}`);
  return (
    <View className="flex-1" style={vars(variables)}>
      <View className="flex-1 bg-background">{children}</View>
    </View>
  );
}
