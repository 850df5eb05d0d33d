import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Send from 'lucide-react-native/icons/send';
import { Platform } from 'react-native';
import { LinkRow } from '@/components/list/LinkRow';
import { RowGroup } from '@/components/list/RowGroup';
import { useReminderSync } from '@/features/reminders/ReminderProvider';
import { ReminderTimeRow } from '@/features/reminders/ReminderTimeRow';
import { TEST_REMINDER_DELAY_SECONDS } from '@/features/reminders/reminderSync';
import { useOpenSystemPage } from '@/features/reminders/useOpenSystemPage';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';

/** Android 12. Earlier versions need no permission for exact alarms. */
const EXACT_ALARM_API_LEVEL = 31;

function AndroidDeliveryRows() {
  const { t } = useTranslation();
  const sync = useReminderSync();
  const openSystemPage = useOpenSystemPage();

  async function openExactAlarmSettings() {
    await openSystemPage('openExactAlarmSettings');
    // An alarm is exact only if the permission was held when it was scheduled.
    await sync.requestFullSync();
  }

  return (
    <RowGroup>
      {Number(Platform.Version) >= EXACT_ALARM_API_LEVEL && (
        <LinkRow
          icon={AlarmClock}
          label={t('reminders.exactAlarm')}
          description={t('reminders.exactAlarmReason')}
          onPress={openExactAlarmSettings}
        />
      )}
      <LinkRow
        icon={BatteryCharging}
        label={t('reminders.battery')}
        description={t('reminders.batteryReason')}
        onPress={() => openSystemPage('openBatterySettings')}
      />
    </RowGroup>
  );
}

export function ReminderSettings() {
  const { t } = useTranslation();
  const sync = useReminderSync();
  const showToast = useToast();

  async function sendTestReminder() {
    try {
      if (await sync.sendTestReminder()) {
        showToast(t('reminders.testSent', { seconds: TEST_REMINDER_DELAY_SECONDS }));
      } else {
        showToast(t('reminders.permissionNeeded'), { type: 'error' });
      }
    } catch (error) {
      logError('Test reminder', error);
      showToast(t('reminders.testFailed'), { type: 'error' });
    }
  }

  return (
    <>
      <RowGroup>
        <ReminderTimeRow />
        <LinkRow
          icon={Send}
          tint="accentText"
          label={t('reminders.sendTest')}
          onPress={sendTestReminder}
        />
      </RowGroup>
      {Platform.OS === 'android' && <AndroidDeliveryRows />}
    </>
  );
}
