import { StyleSheet, useColorScheme } from 'react-native';
import { createContext, useContext } from 'react';
import { usePreferences } from '../storage/preferences.ts';
import { darkPalette, lightPalette, type Palette } from './palette.ts';

export * from './line-colours.ts';
export * from './metrics.ts';
export * from './palette.ts';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useDarkScheme(): boolean {
  return usePalette() === darkPalette;
}

/** The rider's choice, or else the phone's. */
export function useChosenPalette(): Palette {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme();
  return (appearance === 'system' ? system : appearance) === 'dark' ? darkPalette : lightPalette;
}

/** Makes a hook for styles that use the palette. Both sheets are built once. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(describe(lightPalette));
  const dark = StyleSheet.create(describe(darkPalette));
  return function useStyles() {
    return useDarkScheme() ? dark : light;
  };
}
