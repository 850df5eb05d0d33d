import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/metrics';

/** A seventh, rounded down so that floating-point error cannot wrap Saturday. */
export const DAY_WIDTH_PERCENT = 14.28;
const CIRCLE_SIZE = 34;

interface DayCellProps {
  day: number;
  label: string;
  isToday: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function DayCell({
  day,
  isToday,
  isSelected,
  children,
  ...touchableProps
}: DayCellProps) {
  const colors = useColors();
  const unselectedColor = isToday ? 'accentText' : 'text';
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          isToday && !isSelected && { borderWidth: 1.5, borderColor: colors.accentText },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : undefined}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {day}
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: `${DAY_WIDTH_PERCENT}%`,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: 4,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
