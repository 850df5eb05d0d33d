import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useLayoutEffect, useState } from 'react';
import { ScreenColorSchemeContext, useAppColorScheme } from '@/hooks/useColors';
import { createDeferrableStore } from '@/store/deferrableStore';
import { HouseholdContext, useHouseholdStore } from '@/store/householdContext';

/** Lets a hidden screen apply data and theme changes after the focused screen has. */
function DeferredScreenUpdates({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const sourceStore = useHouseholdStore();
  const [{ store, setDeferred }] = useState(() => createDeferrableStore(sourceStore));
  const appScheme = useAppColorScheme();
  const isSchemeSettled = useDeferredValue(appScheme) === appScheme;
  const [scheme, setScheme] = useState(appScheme);

  if ((isFocused || isSchemeSettled) && scheme !== appScheme) setScheme(appScheme);
  useLayoutEffect(() => setDeferred(!isFocused), [isFocused, setDeferred]);

  return (
    <HouseholdContext value={store}>
      <ScreenColorSchemeContext value={scheme}>{children}</ScreenColorSchemeContext>
    </HouseholdContext>
  );
}

/** The `screenLayout` of every screen that is not a navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <DeferredScreenUpdates>{children}</DeferredScreenUpdates>;
}
