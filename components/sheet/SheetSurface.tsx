import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';

const SHEET_RADIUS = 24;

/** Replaces the library's background and handle, which have English accessible names. */
export function SheetSurface({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return (
    <View style={[style, styles.surface, { backgroundColor: colors.sheet }]}>
      <View style={[styles.handle, { backgroundColor: colors.inactive }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    alignItems: 'center',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    pointerEvents: 'none',
  },
  handle: { width: 36, height: 4, borderRadius: 2, marginTop: 8 },
});
