import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';
import type { SystemService } from '@/services/system/systemService';

export const expoSystemService: SystemService = {
  setNativeTheme(theme) {
    // 'unspecified' follows the system again; null crashes Android.
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },

  openAppSettings: () => openSettings(),

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
  },

  async openBatterySettings() {
    await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
  },
};
