import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEPARATOR_HEIGHT, Separator } from '@/components/list/Separator';
import { useColors } from '@/hooks/useColors';
import { CARD_RADIUS, GUTTER } from '@/theme/metrics';

export interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  /** Leaves the horizontal padding to the child. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Makes consecutive items of a virtualized list look like one `RowGroup`. */
export function ListCell({ isFirst, isLast, isFullWidth, children }: ListCellProps) {
  const colors = useColors();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        isFullWidth ? styles.clipped : styles.padded,
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Separator inset={isFullWidth ? GUTTER : 0} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  padded: { paddingHorizontal: GUTTER },
  // Keeps all cells equally tall. FlashList misses a one-pixel change and leaves a gap.
  first: {
    paddingTop: SEPARATOR_HEIGHT,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
