import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { ColorDot } from '@/components/ColorDot';

const DOT_SIZE = 6;

// Keyed by index, so that a month change recolours the dots in place.
function renderDot(color: string, index: number) {
  return <ColorDot key={index} color={color} size={DOT_SIZE} />;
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
});
