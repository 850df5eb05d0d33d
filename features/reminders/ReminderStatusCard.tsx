import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '@/components/feedback/Notice';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { useReminderState, useReminderSync } from '@/features/reminders/ReminderProvider';
import { needsReminder } from '@/features/reminders/syncTriggers';
import { useReminderFormat } from '@/features/reminders/useReminderFormat';
import { useScheduledReminderCount } from '@/features/reminders/useReminderStatus';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { addDays } from '@/lib/dates';
import { useClockStore } from '@/store/clockStore';
import { useHousehold } from '@/store/householdContext';

function useCoverageText(): string {
  const { t } = useTranslation();
  const { formatNearDate } = useDateFormat();
  const now = useClockStore((clock) => clock.now);
  const finalNotice = useReminderState(({ scheduleLog }) =>
    scheduleLog.find(({ kind, fireAt }) => kind === 'final' && fireAt > now)
  );
  if (!finalNotice) return t('reminders.coversAll');
  const date = formatNearDate(addDays(finalNotice.paymentDate, -1), 'monthDay');
  return t('reminders.coversUntil', { date });
}

export function ReminderStatusCard() {
  const { t } = useTranslation();
  const sync = useReminderSync();
  const permission = useReminderState((state) => state.permission);
  const hasFailed = useReminderState((state) => state.hasFailed);
  const hasReminder = useHousehold(({ expenses }) => expenses.some(needsReminder));
  const count = useScheduledReminderCount();
  const { time } = useReminderFormat();
  const coverageText = useCoverageText();

  if (permission === 'denied') return <PermissionBanner />;
  if (hasFailed) {
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={t('reminders.failedTitle')}
        message={t('reminders.failedMessage')}
        action={{ label: t('common.retry'), onPress: sync.requestSync }}
      />
    );
  }
  if (permission === 'undetermined' && hasReminder) {
    return (
      <Notice
        tone="accent"
        icon={Bell}
        title={t('reminders.emptyTitle')}
        message={t('reminders.permissionNeeded')}
        action={{ label: t('reminders.allow'), onPress: sync.requestSyncWithPrompt }}
      />
    );
  }
  if (count === 0) {
    return (
      <Notice
        tone="neutral"
        icon={Bell}
        title={t('reminders.emptyTitle')}
        message={t('reminders.emptyMessage')}
      />
    );
  }
  return (
    <Notice
      tone="good"
      icon={CircleCheck}
      title={t('reminders.setCount', { count })}
      message={`${t('reminders.arrival', { time })} ${coverageText}`}
    />
  );
}
