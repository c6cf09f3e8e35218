import { useColorScheme } from 'react-native';
import { type Colors, colorsByScheme } from './colors';

export function useIsDark(): boolean {
  return useColorScheme() !== 'light';
}

/** Returns the theme's values, for props that take no class name. */
export function useColors(): Colors {
  return colorsByScheme[useIsDark() ? 'dark' : 'light'];
}
