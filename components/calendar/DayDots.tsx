import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

const DOT_SIZE = 6;

// Keyed by index, so that a month change recolours the dots in place.
function renderDot(color: string, index: number) {
  return <View key={index} style={[styles.dot, { backgroundColor: color }]} />;
}

export const DayDots = memo(
  function DayDots({ colors }: { colors: readonly string[] }) {
    return (
      <View testID="day-dots" style={styles.dots}>
        {colors.map(renderDot)}
      </View>
    );
  },
  (previous, current) => shallow(previous.colors, current.colors)
);

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 3, height: DOT_SIZE, marginTop: 2 },
  dot: { width: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
