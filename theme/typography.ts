import { FONT_FAMILIES } from '@/theme/fonts';

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: bold, fontSize: 20, lineHeight: 24 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  headline: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: semibold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: regular, fontSize: 14, lineHeight: 18 },
  controlStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 15 },
  smallStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 15 },
  tab: { fontFamily: regular, fontSize: 11, lineHeight: 15 },
  tabStrong: { fontFamily: semibold, fontSize: 11, lineHeight: 15 },
};

export type TextVariant = keyof typeof TEXT_STYLES;
