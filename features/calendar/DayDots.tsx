import { StyleSheet, Text, View } from 'react-native';
import { ColorDot } from '@/components/ColorDot';
import { useColors } from '@/hooks/useColors';
import type { Payment } from '@/lib/payments';
import { FONT_FAMILIES } from '@/theme/fonts';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;

interface DayDotsProps {
  payments?: readonly Payment[];
  getColor: (categoryId: string) => string;
}

export function DayDots({ payments = [], getColor }: DayDotsProps) {
  const colors = useColors();
  const hiddenCount = payments.length - MAX_DOT_COUNT;

  // Keyed by position, so that a month change recolours the dots in place.
  function renderDot({ expense }: Payment, position: number) {
    return (
      <ColorDot key={position} color={getColor(expense.categoryId)} size={DOT_SIZE} />
    );
  }

  return (
    <View style={styles.container}>
      <View testID="day-dots" style={styles.dots}>
        {payments.slice(0, MAX_DOT_COUNT).map(renderDot)}
      </View>
      {hiddenCount > 0 && (
        <Text allowFontScaling={false} style={[styles.count, { color: colors.muted }]}>
          {`+${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', minHeight: 13, paddingTop: 3 },
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE },
  count: { fontFamily: FONT_FAMILIES.semibold, fontSize: 10, lineHeight: 12 },
});
