import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CARD_GAP, GUTTER } from '@/theme/metrics';

export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: CARD_GAP - 2 },
});
