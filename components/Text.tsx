import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { ColorToken } from '@/theme/colors';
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
  const textColor = useColors()[color ?? getDefaultColor(variant)];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[styles[variant], { color: textColor, flex, flexShrink, textAlign }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(TEXT_STYLES);
