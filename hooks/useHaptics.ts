import * as Haptics from 'expo-haptics';
import { use, useCallback } from 'react';
import { logError } from '@/lib/logError';
import { HouseholdContext } from '@/store/householdContext';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** The only caller of expo-haptics. Does nothing while settings are not loaded. */
export function useHaptics() {
  const store = use(HouseholdContext);

  return useCallback(
    (effect: keyof typeof HAPTIC_EFFECTS) => {
      if (!store?.getState().settings.hapticsOn) return;
      HAPTIC_EFFECTS[effect]().catch((error) => logError('Haptic feedback', error));
    },
    [store]
  );
}
