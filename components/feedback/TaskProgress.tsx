import { View } from '@tamagui/core';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  return (
    <View gap={6} paddingBottom={14}>
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} fraction={fraction} color={colors.chartAccent} />
    </View>
  );
}
