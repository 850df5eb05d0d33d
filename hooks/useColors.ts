import { createContext, use } from 'react';
import { type ColorScheme, PALETTES, type Palette } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/**
 * Overrides the scheme inside a tab. It is a context of its own because React re-runs all
 * consumers below a changed provider, even those under a nested one that did not change.
 */
export const TabColorSchemeContext = createContext<ColorScheme | null>(null);

export function useAppColorScheme(): ColorScheme {
  return use(TabColorSchemeContext) ?? use(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useAppColorScheme()];
}
