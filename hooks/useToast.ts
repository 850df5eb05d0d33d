import { toast } from '@tamagui/toast';
import { startTransition, useCallback } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useHaptics } from '@/hooks/useHaptics';

const DURATION_MS = 3000;
const EXTENDED_DURATION_MS = 6000;

export interface ToastAction {
  label: string;
  onClick: () => void;
}

interface ToastOptions {
  type?: 'success' | 'error' | 'info';
  action?: ToastAction;
}

export function useToast() {
  const playHaptic = useHaptics();

  return useCallback(
    (message: string, { type = 'success', action }: ToastOptions = {}) => {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      if (type !== 'info') playHaptic(type);
      AccessibilityInfo.announceForAccessibility(message);

      const duration = action || type === 'error' ? EXTENDED_DURATION_MS : DURATION_MS;
      // The change that the toast reports renders first.
      startTransition(() => {
        toast.dismiss();
        toast[type](message, { action, duration });
      });
    },
    [playHaptic]
  );
}
