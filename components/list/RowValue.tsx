import { XStack } from '@tamagui/stacks';
import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';

export function RowValue({ value, color }: { value: string; color?: string }) {
  return (
    <XStack alignItems="center" gap={6} flexShrink={1}>
      {color !== undefined && <ColorDot color={color} />}
      <Text flexShrink={1}>{value}</Text>
    </XStack>
  );
}
