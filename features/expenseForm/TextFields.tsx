import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import Type from 'lucide-react-native/icons/type';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '@/components/form/FieldError';
import { Input } from '@/components/form/Input';
import { FOCUS_RING_WIDTH, useFocusRing } from '@/components/form/useFocusRing';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useTranslation } from '@/hooks/useTranslation';
import { GUTTER } from '@/theme/metrics';

// Neither input sets maxLength, which breaks Hangul composition at the limit.

export function NameField() {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField('name');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <XStack alignItems="center" gap={10}>
        <Icon icon={Type} color={isFocused ? 'accentText' : 'muted'} />
        <Text aria-hidden color={isFocused ? 'accentText' : 'text'}>
          {t('fields.name')}
        </Text>
        <Input
          label={t('fields.name')}
          placeholder={t('form.namePlaceholder')}
          value={value}
          onChangeText={setValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint="done"
          style={styles.name}
        />
      </XStack>
      <FieldError message={error} />
    </View>
  );
}

export function MemoField() {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField('memo');
  const focusRing = useFocusRing(Boolean(error));
  return (
    <Card
      paddingVertical={10}
      paddingHorizontal={GUTTER - FOCUS_RING_WIDTH}
      gap={2}
      {...focusRing.frameProps}
    >
      <Text aria-hidden variant="caption">
        {t('fields.memo')}
      </Text>
      <Input
        {...focusRing.inputProps}
        multiline
        label={t('fields.memo')}
        value={value}
        onChangeText={setValue}
        style={styles.memo}
      />
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, minHeight: 52, textAlign: 'right' },
  memo: { verticalAlign: 'top' },
});
