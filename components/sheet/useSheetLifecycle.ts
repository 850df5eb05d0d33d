import type BottomSheet from '@gorhom/bottom-sheet';
import { toast } from '@tamagui/toast';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { registerSheet } from '@/components/sheet/openSheets';

export const SHEET_ANIMATION_MS = 220;

/** Registers a mounted sheet, and calls `onClose` once it has been closed. */
export function useSheetLifecycle(onClose: () => void) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const finishClosing = useEffectEvent(onClose);

  const closeSheet = useCallback(() => {
    Keyboard.dismiss();
    // Unlike close, forceClose is not interrupted by a keyboard or layout change.
    sheetRef.current?.forceClose();
    setIsClosing(true);
  }, []);

  useEffect(() => {
    if (isClosing) return;
    // Both would cover the sheet's controls.
    Keyboard.dismiss();
    toast.dismiss();

    const unregisterSheet = registerSheet(closeSheet);
    // The newest listener runs first, so the back button closes the top sheet.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      unregisterSheet();
      subscription.remove();
    };
  }, [isClosing, closeSheet]);

  // BottomSheet never calls onClose if it is closed before it has started to open.
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => finishClosing(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return { sheetRef, closeSheet };
}
