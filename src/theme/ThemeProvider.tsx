import { mapKeys } from 'es-toolkit';
import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import { colorsByScheme } from './colors';
import { ColorSchemeContext } from './useColors';

export function ThemeProvider({ children }: PropsWithChildren) {
  const scheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colors = colorsByScheme[scheme];
  const variables = mapKeys({ ...colors, control: colors.surface }, (_, name) => `--${name}`);
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={vars(variables)}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ColorSchemeContext>
  );
}
