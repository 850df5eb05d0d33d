import { XStack } from '@tamagui/stacks';
import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { useGroups } from '@/hooks/useGroups';
import type { Payment } from '@/lib/payments';

export function CategoryLegend({ payments }: { payments: readonly Payment[] }) {
  const usedIds = new Set(payments.map(({ expense }) => expense.categoryId));
  const categories = useGroups()
    .listGroups('categories')
    .filter(({ id }) => usedIds.has(id));
  return (
    <XStack flexWrap="wrap" justifyContent="center" columnGap={10} rowGap={4}>
      {categories.map(({ id, label, color }) => (
        <XStack key={id} alignItems="center" gap={5} flexShrink={1}>
          <ColorDot color={color} />
          <Text variant="small" flexShrink={1}>
            {label}
          </Text>
        </XStack>
      ))}
    </XStack>
  );
}
