import { animations } from '@tamagui/config/animations-reanimated';
import { settings, tokens } from '@tamagui/config/v6-base';
import { createFont, createTamagui } from '@tamagui/core';
import { PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/fonts';

export const tamaguiConfig = createTamagui({
  animations,
  tokens,
  themes: PALETTES,
  fonts: { body: createFont({ family: FONT_FAMILIES.regular, size: { body: 15 } }) },
  settings: {
    ...settings,
    styleCompat: 'react-native',
    allowedStyleValues: false,
    onlyAllowShorthands: false,
    // Both would take colours from the system scheme instead of the stored setting.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});

type AppTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppTamaguiConfig {}
}
