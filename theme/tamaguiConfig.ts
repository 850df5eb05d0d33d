import { animations } from '@tamagui/config/animations-reanimated';
import { settings, tokens } from '@tamagui/config/v6-base';
import { createFont, createTamagui } from '@tamagui/core';
import { PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/fonts';

// Each weight is its own family, because Android does not group fonts loaded at run time.
function createWeightFont(family: string) {
  return createFont({ family, size: { body: 15 } });
}

export const tamaguiConfig = createTamagui({
  animations,
  tokens,
  themes: PALETTES,
  fonts: {
    body: createWeightFont(FONT_FAMILIES.regular),
    strong: createWeightFont(FONT_FAMILIES.semibold),
    heading: createWeightFont(FONT_FAMILIES.bold),
  },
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
