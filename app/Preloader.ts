import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabName, TabParamList } from '@/navigation/routes';
import { useHouseholdStore } from '@/store/householdContext';

const PRELOADED_TABS: TabName[] = ['Expenses', 'Calendar', 'Settings', 'Analysis'];
const PRELOAD_INTERVAL_MS = 400;

/** Metro evaluates a module on first use, which would delay the first form and search. */
function preloadModules(): void {
  require('@/app/preloadedModules');
}

/** Prepares the other screens one step at a time while the Dashboard is shown. */
export function Preloader() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isFocused = useIsFocused();
  const store = useHouseholdStore();
  const [remainingSteps, setRemainingSteps] = useState(() => {
    // Empty tabs are cheap to mount on demand.
    const tabs = store.getState().expenses.length > 0 ? PRELOADED_TABS : [];
    return [...tabs.map((tab) => () => navigation.preload(tab)), preloadModules];
  });

  useEffect(() => {
    const [runStep, ...laterSteps] = remainingSteps;
    if (!runStep || !isFocused) return;
    const timer = setTimeout(() => {
      runStep();
      setRemainingSteps(laterSteps);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [remainingSteps, isFocused]);

  return null;
}
