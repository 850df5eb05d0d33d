import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { useAppColorScheme } from '@/hooks/useColors';
import { type ColorToken, PALETTES, type Palette } from '@/theme/colors';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface TextProps
  extends NativeTextProps,
    Pick<TextStyle, 'flex' | 'flexShrink' | 'textAlign'> {
  variant?: TextVariant;
  color?: ColorToken;
}

function getDefaultColor(variant: TextVariant): ColorToken {
  return variant === 'caption' || variant === 'small' ? 'muted' : 'text';
}

/** Not Tamagui's Text, which resolves its styles on every render of every list row. */
export function Text({
  variant = 'body',
  color,
  flex,
  flexShrink,
  textAlign,
  style,
  ...textProps
}: TextProps) {
  const colorStyle = colorStyles[useAppColorScheme()][color ?? getDefaultColor(variant)];
  const hasLayout = (flex ?? flexShrink ?? textAlign) !== undefined;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[
        variantStyles[variant],
        colorStyle,
        hasLayout && { flex, flexShrink, textAlign },
        style,
      ]}
      {...textProps}
    />
  );
}

function createColorStyles(palette: Palette): Record<ColorToken, TextStyle> {
  const entries = Object.entries(palette).map(([token, color]) => [token, { color }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const variantStyles = StyleSheet.create(TEXT_STYLES);
const colorStyles = {
  light: createColorStyles(PALETTES.light),
  dark: createColorStyles(PALETTES.dark),
};
