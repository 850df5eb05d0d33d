import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { formatTime } from '@/lib/dateFormat';
import { addDays } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';
import { useSetting } from '@/store/householdContext';

export function useReminderFormat() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatNearDate } = useDateFormat();
  const time = formatTime(useSetting('reminderHour'), useSetting('reminderMinute'));

  /** Returns text such as "Today at 09:00" for the reminder of `paymentDate`. */
  function formatFireTime(paymentDate: IsoDate): string {
    const fireDate = addDays(paymentDate, -1);
    const date =
      fireDate === today
        ? t('common.today')
        : formatNearDate(fireDate, 'weekdayMonthDay');
    return t('reminders.dateAtTime', { date, time });
  }

  return { time, formatFireTime };
}
