import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabParamList } from '@/navigation/routes';
import { useHouseholdStore } from '@/store/householdContext';

const PRELOADED_TABS: (keyof TabParamList)[] = [
  'Expenses',
  'Calendar',
  'Settings',
  'Analysis',
];
const PRELOAD_INTERVAL_MS = 400;

/** Mounts the other tabs one at a time while the Dashboard is shown. */
export function TabPreloader() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const isFocused = useIsFocused();
  const store = useHouseholdStore();
  // Empty tabs are cheap to mount on demand.
  const [remainingTabs, setRemainingTabs] = useState(() =>
    store.getState().expenses.length > 0 ? PRELOADED_TABS : []
  );

  useEffect(() => {
    const [nextTab, ...laterTabs] = remainingTabs;
    if (!nextTab || !isFocused) return;
    const timer = setTimeout(() => {
      navigation.preload(nextTab);
      setRemainingTabs(laterTabs);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [remainingTabs, isFocused, navigation]);

  return null;
}
