export type ColorScheme = 'light' | 'dark';

const dark = {
  canvas: '#000000',
  surface: '#161618',
  raised: '#242428',
  selected: '#48484E',
  sheet: '#1C1C22',
  hairline: '#2E2E32',
  text: '#F7F1EC',
  muted: '#A6A2A1',
  accent: '#FFA862',
  onAccent: '#241200',
  accentText: '#FFA862',
  accentSoft: '#38230F',
  good: '#4CC38A',
  warning: '#F2C94C',
  warningSoft: '#2F2708',
  danger: '#FF7070',
  dangerSoft: '#3A1416',
  /** An unchecked switch, an inactive page dot and a bar that is not highlighted. */
  inactive: '#6E6E76',
  chartAccent: '#FFA862',
  /** Glyphs on a tile, and a switch's thumb. */
  onMark: '#FFFFFF',
  tabBar: 'rgba(0, 0, 0, 0.8)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type ColorToken = keyof typeof dark;
export type Palette = Record<ColorToken, string>;

const light: Palette = {
  canvas: '#F7F3F0',
  surface: '#FFFFFF',
  raised: '#EFE9E5',
  selected: '#FFFFFF',
  sheet: '#FFFFFF',
  hairline: '#E5DED9',
  text: '#1B1716',
  muted: '#69615D',
  accent: '#FFA862',
  onAccent: '#241200',
  accentText: '#A34700',
  accentSoft: '#FFE8D4',
  good: '#15724A',
  warning: '#785900',
  warningSoft: '#FDF1CC',
  danger: '#C02626',
  dangerSoft: '#FDE7E5',
  inactive: '#938A85',
  chartAccent: '#D96F1A',
  onMark: '#FFFFFF',
  tabBar: 'rgba(255, 255, 255, 0.8)',
  scrim: 'rgba(27, 23, 22, 0.35)',
  shadow: 'rgba(60, 35, 15, 0.22)',
};

export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
