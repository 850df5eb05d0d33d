import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { FONT_FAMILIES } from '@/theme/fonts';

export const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;

export interface DayMarks {
  paymentCount: number;
  /** At most `MAX_DOT_COUNT`. */
  dotColors: string[];
}

// Keyed by index, so that a month change recolours the dots in place.
function renderDot(color: string, index: number) {
  return <View key={index} style={[styles.dot, { backgroundColor: color }]} />;
}

export function DayDots({ paymentCount, dotColors }: DayMarks) {
  const colors = useColors();
  const hiddenCount = paymentCount - dotColors.length;
  return (
    <View style={styles.container}>
      <View testID="day-dots" style={styles.dots}>
        {dotColors.map(renderDot)}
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
  dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  count: { fontFamily: FONT_FAMILIES.semibold, fontSize: 10, lineHeight: 12 },
});
