import { Text as BaseText, styled } from '@tamagui/core';

export const Text = styled(BaseText, {
  color: 'text',
  fontFamily: 'body',
  fontSize: 15,
  lineHeight: '20px',
  textAlign: 'left',
  lineBreakStrategyIOS: 'hangul-word',

  variants: {
    variant: {
      title: {
        fontFamily: 'heading',
        fontSize: 28,
        lineHeight: '34px',
        letterSpacing: -0.5,
      },
      section: { fontFamily: 'heading', fontSize: 18, lineHeight: '24px' },
      headline: { fontFamily: 'strong', fontSize: 17, lineHeight: '22px' },
      bodyStrong: { fontFamily: 'strong' },
      control: { fontSize: 14, lineHeight: '18px' },
      controlStrong: { fontFamily: 'strong', fontSize: 14, lineHeight: '18px' },
      caption: { fontSize: 13, lineHeight: '17px', color: 'muted' },
      captionStrong: { fontFamily: 'strong', fontSize: 13, lineHeight: '17px' },
      small: { fontSize: 12, lineHeight: '15px', color: 'muted' },
      smallStrong: { fontFamily: 'strong', fontSize: 12, lineHeight: '15px' },
    },
  } as const,
});
