import { XStack } from '@tamagui/stacks';
import { memo } from 'react';
import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import { useGroups } from '@/hooks/useGroups';

const LegendItem = memo(function LegendItem({
  label,
  color,
}: {
  label: string;
  color: string;
}) {
  return (
    <XStack alignItems="center" gap={5} flexShrink={1}>
      <ColorDot color={color} />
      <Text variant="small" flexShrink={1}>
        {label}
      </Text>
    </XStack>
  );
});

export function CategoryLegend({ categoryIds }: { categoryIds: string[] }) {
  const categories = useGroups()
    .listGroups('categories')
    .filter(({ id }) => categoryIds.includes(id));
  return (
    <XStack flexWrap="wrap" justifyContent="center" columnGap={10} rowGap={4}>
      {categories.map(({ id, label, color }) => (
        <LegendItem key={id} label={label} color={color} />
      ))}
    </XStack>
  );
}
