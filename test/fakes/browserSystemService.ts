import type { SystemService } from '@/services/system/systemService';

/** `openSettings` stands in for every page of the phone's settings. */
export function createBrowserSystemService(
  openSettings: () => Promise<void>
): SystemService {
  return {
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
    openAppSettings: openSettings,
    openExactAlarmSettings: openSettings,
    openBatterySettings: openSettings,
  };
}
