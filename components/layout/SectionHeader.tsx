import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <SplitRow paddingHorizontal={2} paddingTop={6}>
      <Text variant="section" role="heading" aria-level={2} flexShrink={1}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" flexShrink={1}>
          {detail}
        </Text>
      )}
    </SplitRow>
  );
}
