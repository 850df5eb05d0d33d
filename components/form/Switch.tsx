import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/hooks/useColors';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const TRACK_PADDING = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The visual of a switch. Its parent is the touch target and has the role. */
export function Switch({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const reducesMotion = useReducedMotion();
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.good : colors.inactive }]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onMark,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: reducesMotion ? 0 : 140,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: THUMB_SIZE },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
