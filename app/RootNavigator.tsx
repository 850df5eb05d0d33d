import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { RootStack } from '@/app/RootStack';
import { ToastHost } from '@/components/feedback/ToastHost';
import { SheetHost } from '@/components/sheet/SheetHost';
import { NotificationTapHandler } from '@/features/reminders/NotificationTapHandler';
import { useAppColorScheme, useColors } from '@/hooks/useColors';
import { TAB_OVERLAY_HEIGHT } from '@/theme/metrics';

/** Transitions show these colours between screens. */
function useNavigationTheme(): Theme {
  const isDark = useAppColorScheme() === 'dark';
  const colors = useColors();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accentText,
        background: colors.canvas,
        card: colors.canvas,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [isDark, colors]
  );
}

export function RootNavigator() {
  const [isReady, setIsReady] = useState(false);
  const [areTabsVisible, setAreTabsVisible] = useState(true);

  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => setAreTabsVisible(state?.index === 0)}
    >
      <SheetHost>
        <RootStack />
      </SheetHost>
      <ToastHost bottomOffset={areTabsVisible ? TAB_OVERLAY_HEIGHT : 0} />
      {isReady && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
