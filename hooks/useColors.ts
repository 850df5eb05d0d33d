import { createContext, use } from 'react';
import { type ColorScheme, PALETTES, type Palette } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/**
 * Overrides the scheme inside a screen. It is a separate context because React re-runs all
 * consumers below a changed provider, even those under a nested one that did not change.
 */
export const ScreenColorSchemeContext = createContext<ColorScheme | null>(null);

export function useAppColorScheme(): ColorScheme {
  return use(ScreenColorSchemeContext) ?? use(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useAppColorScheme()];
}
