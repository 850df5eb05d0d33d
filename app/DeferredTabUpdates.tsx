import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useLayoutEffect, useState } from 'react';
import { TabColorSchemeContext, useAppColorScheme } from '@/hooks/useColors';
import { createDeferrableStore } from '@/store/deferrableStore';
import { HouseholdContext, useHouseholdStore } from '@/store/householdContext';

/** Lets a hidden tab apply data and theme changes after the selected tab has. */
export function DeferredTabUpdates({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}) {
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.key === routeKey
  );
  const sourceStore = useHouseholdStore();
  const [{ store, setDeferred }] = useState(() => createDeferrableStore(sourceStore));
  const appScheme = useAppColorScheme();
  const isSchemeSettled = useDeferredValue(appScheme) === appScheme;
  const [tabScheme, setTabScheme] = useState(appScheme);

  if ((isSelected || isSchemeSettled) && tabScheme !== appScheme) setTabScheme(appScheme);
  useLayoutEffect(() => setDeferred(!isSelected), [isSelected, setDeferred]);

  return (
    <HouseholdContext value={store}>
      <TabColorSchemeContext value={tabScheme}>{children}</TabColorSchemeContext>
    </HouseholdContext>
  );
}
