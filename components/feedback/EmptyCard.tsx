import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

/** The empty state of one section of a screen. */
export function EmptyCard({ message }: { message: string }) {
  return (
    <Card paddingVertical={22}>
      <Text color="muted" textAlign="center">
        {message}
      </Text>
    </Card>
  );
}
