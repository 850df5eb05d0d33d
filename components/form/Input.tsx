import { use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SheetContext } from '@/components/sheet/sheetContext';
import { useAppColorScheme, useColors } from '@/hooks/useColors';
import { useServices } from '@/services/servicesContext';
import { FONT_FAMILIES } from '@/theme/fonts';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

export interface InputProps extends TextInputProps {
  label: string;
}

/** A themed text input without a frame. Its parent draws the focus indicator. */
export function Input({ label, style, ...inputProps }: InputProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { SheetTextInput } = useServices();
  const NativeInput = use(SheetContext) ? SheetTextInput : TextInput;

  return (
    <NativeInput
      aria-label={label}
      autoComplete="off"
      autoCorrect={false}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      selectionColor={colors.chartAccent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
