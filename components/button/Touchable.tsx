import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useHaptics } from '@/hooks/useHaptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The accessible name. It must start with the visible label, if there is one. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: accessible name, pressed state and haptic feedback. */
export function Touchable({ label, onPress, style, ...pressableProps }: TouchableProps) {
  const playHaptic = useHaptics();

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
