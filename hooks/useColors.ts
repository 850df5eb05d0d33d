import { createContext, use } from 'react';
import { type ColorScheme, PALETTES, type Palette } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return PALETTES[useAppColorScheme()];
}
