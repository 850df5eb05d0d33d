import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { BlurView } from 'expo-blur';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useCloseSheet } from '@/components/sheet/sheetContext';
import { useAppColorScheme, useColors } from '@/hooks/useColors';

const AnimatedBlurView = Animated.createAnimatedComponent(BlurView);
const BLUR_INTENSITY = 16;
/** The values of `animatedIndex` for a closed and an open sheet. */
const INDEX_RANGE = [-1, 0];

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const closeSheet = useCloseSheet();
  // A blur does not render at partial opacity, so its intensity is animated instead.
  const blurProps = useAnimatedProps(() => ({
    intensity: interpolate(
      animatedIndex.get(),
      INDEX_RANGE,
      [0, BLUR_INTENSITY],
      'clamp'
    ),
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), INDEX_RANGE, [0, 1], 'clamp'),
  }));

  // The second tap of a double tap lands here while the sheet is still opening.
  function handlePress() {
    if (animatedIndex.get() > -0.01) closeSheet();
  }

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      <AnimatedBlurView
        animatedProps={blurProps}
        tint={colorScheme}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      />
    </Pressable>
  );
}
