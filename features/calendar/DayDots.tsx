import { StyleSheet, View } from 'react-native';
import { ColorDot } from '@/components/ColorDot';
import { Text } from '@/components/Text';
import type { Payment } from '@/lib/payments';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;

interface DayDotsProps {
  payments: readonly Payment[];
  getColor: (categoryId: string) => string;
}

export function DayDots({ payments, getColor }: DayDotsProps) {
  const hiddenCount = payments.length - MAX_DOT_COUNT;
  return (
    <View style={styles.container}>
      <View testID="day-dots" style={styles.dots}>
        {payments.slice(0, MAX_DOT_COUNT).map(({ expense }) => (
          <ColorDot
            key={expense.id}
            color={getColor(expense.categoryId)}
            size={DOT_SIZE}
          />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text variant="small" fontSize={10} lineHeight="12px" allowFontScaling={false}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', minHeight: 13, paddingTop: 3 },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
});
