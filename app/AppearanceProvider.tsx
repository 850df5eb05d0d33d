import { TamaguiProvider } from '@tamagui/core';
import { useLocales } from 'expo-localization';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ColorSchemeContext } from '@/hooks/useColors';
import { LanguageContext } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';
import type { Settings } from '@/lib/model';
import { resolveLanguage } from '@/locales/i18n';
import { useServices } from '@/services/servicesContext';
import { PALETTES } from '@/theme/colors';
import { tamaguiConfig } from '@/theme/tamaguiConfig';

type AppearanceProviderProps = Pick<Settings, 'theme' | 'language'> & {
  children: ReactNode;
};

/** Applies the theme and language settings to the app and to native UI. */
export function AppearanceProvider({
  theme,
  language,
  children,
}: AppearanceProviderProps) {
  const { system } = useServices();
  const resolvedLanguage = resolveLanguage(language, useLocales());
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  // For both system bars, the style names the colour of the icons.
  const barStyle = scheme === 'dark' ? 'light' : 'dark';

  useLayoutEffect(() => {
    system.setNativeTheme(theme);
  }, [system, theme]);

  useLayoutEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].canvas).catch((error) =>
      logError('Root background update', error)
    );
  }, [scheme]);

  return (
    <LanguageContext value={resolvedLanguage}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={barStyle} />
          <NavigationBar style={barStyle} />
          {children}
        </ColorSchemeContext>
      </TamaguiProvider>
    </LanguageContext>
  );
}
