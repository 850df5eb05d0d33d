import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/metrics';

interface Choice<Value> {
  value: Value;
  label: string;
  accessibleLabel?: string;
  columnSpan?: number;
  disabled?: boolean;
}

interface ChoiceGridProps<Value> {
  label: string;
  choices: Choice<Value>[];
  columnCount: number;
  value: Value | null;
  onSelect: (value: Value) => void;
}

export function ChoiceGrid<Value extends string | number>(props: ChoiceGridProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.grid}>
      {props.choices.map(
        ({ value, label, accessibleLabel, columnSpan = 1, disabled }) => {
          const isSelected = value === props.value;
          // Rounded down, so that floating-point error cannot wrap the last column.
          const widthPercent =
            Math.floor((10_000 * columnSpan) / props.columnCount) / 100;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              label={accessibleLabel ?? label}
              disabled={disabled}
              onPress={() => props.onSelect(value)}
              style={[
                styles.choice,
                { width: `${widthPercent}%` },
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : undefined}
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        }
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    borderRadius: MIN_TOUCH_SIZE,
  },
});
