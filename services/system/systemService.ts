import type { ThemeSetting } from '@/lib/model';

export interface SystemService {
  /** Makes native UI, such as the keyboard and the share sheet, follow `theme`. */
  setNativeTheme(theme: ThemeSetting): void;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Android 12 and later only. */
  openExactAlarmSettings(): Promise<void>;
  /** Android only. */
  openBatterySettings(): Promise<void>;
}
