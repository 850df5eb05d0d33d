import { XStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/button/Touchable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { CONTROL_RADIUS, GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '@/theme/metrics';

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the segments to their labels instead of dividing the width equally. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>
) {
  const colors = useColors();
  return (
    <XStack
      role="radiogroup"
      aria-label={props.label}
      backgroundColor="raised"
      borderRadius={CONTROL_RADIUS}
    >
      {props.segments.map(({ value, label, icon }) => {
        const isSelected = value === props.value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => props.onChange(value)}
            style={[
              styles.segment,
              props.isCompact ? styles.compact : styles.equalWidth,
              { borderColor: colors.raised },
              isSelected && { backgroundColor: colors.selected },
            ]}
          >
            {icon && <Icon icon={icon} color={color} size={15} />}
            <Text
              variant="controlStrong"
              color={color}
              flexShrink={1}
              textAlign="center"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  // The border draws the inset, so that the touch target keeps its full height.
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    borderWidth: 3,
    borderRadius: CONTROL_RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  equalWidth: { flex: 1 },
  compact: { paddingHorizontal: 10 },
});
