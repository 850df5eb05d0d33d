import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { ColorSchemeContext, useAppColorScheme } from '@/hooks/useColors';
import { HouseholdContext, useHouseholdStore } from '@/store/householdContext';
import { createPausableStore } from '@/store/pausableStore';

/** Defers data and theme changes for a tab until it is selected. */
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
  const [{ store, setPaused }] = useState(() => createPausableStore(sourceStore));
  const appScheme = useAppColorScheme();
  const [tabScheme, setTabScheme] = useState(appScheme);

  if (isSelected && tabScheme !== appScheme) setTabScheme(appScheme);
  useLayoutEffect(() => setPaused(!isSelected), [isSelected, setPaused]);

  return (
    <HouseholdContext value={store}>
      <ColorSchemeContext value={tabScheme}>{children}</ColorSchemeContext>
    </HouseholdContext>
  );
}
