import { createContext, useContext } from 'react';
import { type Colors, colorsByScheme } from './colors';

export const ColorSchemeContext = createContext<keyof typeof colorsByScheme>('dark');

export function useIsDark(): boolean {
  return useContext(ColorSchemeContext) === 'dark';
}

/** Returns the theme's values, for props that take no class name. */
export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}
