import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { XStack } from '@tamagui/stacks';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/button/IconButton';
import { useIsCoveredBySheet } from '@/components/sheet/openSheets';
import { SheetBackdrop } from '@/components/sheet/SheetBackdrop';
import { SheetSurface } from '@/components/sheet/SheetSurface';
import { SheetContext } from '@/components/sheet/sheetContext';
import {
  SHEET_ANIMATION_MS,
  useSheetLifecycle,
} from '@/components/sheet/useSheetLifecycle';
import { Text } from '@/components/Text';
import { useTranslation } from '@/hooks/useTranslation';
import { CARD_GAP, GUTTER, MAX_CONTENT_WIDTH } from '@/theme/metrics';

const ANIMATION = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  description?: string;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClose: () => void;
}

/**
 * A bottom sheet that opens when it mounts. Its content renders in a portal, one render
 * behind the parent, so the state of a text input must live inside `children`.
 */
export function Sheet(props: SheetProps & { children: ReactNode }) {
  const { title, description, onClose, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { sheetRef, closeSheet } = useSheetLifecycle(onClose);
  const isCovered = useIsCoveredBySheet(closeSheet);

  return (
    <Portal>
      <SheetContext value={closeSheet}>
        <View
          role="dialog"
          aria-modal={!isCovered}
          aria-hidden={isCovered}
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={StyleSheet.absoluteFill}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            animationConfigs={ANIMATION}
            topInset={insets.top + GUTTER}
            backdropComponent={SheetBackdrop}
            backgroundComponent={SheetSurface}
            handleComponent={null}
            onClose={onClose}
            style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + GUTTER },
              ]}
            >
              <View>
                <XStack alignItems="center" marginRight={-10}>
                  <Text variant="section" role="heading" aria-level={2} flex={1}>
                    {title}
                  </Text>
                  <IconButton
                    icon={X}
                    color="muted"
                    label={t('common.close')}
                    onPress={closeSheet}
                  />
                </XStack>
                {description !== undefined && <Text color="muted">{description}</Text>}
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </SheetContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
