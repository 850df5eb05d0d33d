import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCoveredBySheet } from '@/components/sheet/openSheets';

/** Draws sheets above `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsCoveredBySheet();
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
