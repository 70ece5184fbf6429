import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** One subscription to the system's theme serves every text and icon. */
export const ThemeName = createContext<keyof typeof PALETTES>('light');

export const useThemeName = () => useContext(ThemeName);

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Builds both themes' sheets once, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
