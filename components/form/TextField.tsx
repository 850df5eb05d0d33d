import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/form/FieldError';
import { Input, type InputProps } from '@/components/form/Input';
import { useFocusRing } from '@/components/form/useFocusRing';
import { CONTROL_RADIUS } from '@/theme/metrics';

interface TextFieldProps extends InputProps {
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({ error, leading, trailing, ...inputProps }: TextFieldProps) {
  const focusRing = useFocusRing(Boolean(error));
  return (
    <View gap={6}>
      <XStack
        alignItems="center"
        gap={8}
        paddingLeft={12}
        paddingRight={trailing ? 0 : 12}
        backgroundColor="raised"
        borderRadius={CONTROL_RADIUS}
        {...focusRing.frameProps}
      >
        {leading}
        <Input {...inputProps} {...focusRing.inputProps} style={styles.input} />
        {trailing}
      </XStack>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
