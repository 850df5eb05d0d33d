import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { BlurView } from 'expo-blur';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useCloseSheet } from '@/components/sheet/sheetContext';
import { useAppColorScheme, useColors } from '@/hooks/useColors';

export function SheetBackdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const closeSheet = useCloseSheet();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));

  // The second tap of a double tap lands here while the sheet is still opening.
  function handlePress() {
    if (animatedIndex.get() > -0.01) closeSheet();
  }

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <BlurView intensity={24} tint={colorScheme} style={StyleSheet.absoluteFill} />
      <Pressable
        tabIndex={-1}
        onPress={handlePress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
    </Animated.View>
  );
}
