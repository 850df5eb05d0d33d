import type { ColorToken } from '@/theme/colors';

export const BUTTON_TONES = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'raised', text: 'text' },
  tinted: { background: 'raised', text: 'accentText' },
  surface: { background: 'surface', text: 'text' },
  danger: { background: 'dangerSoft', text: 'danger' },
} satisfies Record<string, { background: ColorToken; text: ColorToken }>;

export type ButtonTone = keyof typeof BUTTON_TONES;
