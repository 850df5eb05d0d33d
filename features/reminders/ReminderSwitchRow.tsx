import Bell from 'lucide-react-native/icons/bell';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useReminderFormat } from '@/features/reminders/useReminderFormat';
import { useIsPermissionDenied } from '@/features/reminders/useReminderStatus';
import { useReminderTiming } from '@/features/reminders/useReminderTiming';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';

function useReminderDescription(expense: Expense): string {
  const { t } = useTranslation();
  const timing = useReminderTiming();
  const isPermissionDenied = useIsPermissionDenied();
  const { formatFireTime } = useReminderFormat();

  if (!expense.reminderOn) return t('reminders.off');
  if (isPermissionDenied) return t('reminders.blockedMessage');

  const payment = timing.findRemindablePayment(expense);
  const nextText = payment
    ? t('reminders.next', { when: formatFireTime(payment.date) })
    : t('reminders.noneAhead');
  return timing.isTomorrowMissed(expense)
    ? `${t('reminders.tomorrowMissed')}\n${nextText}`
    : nextText;
}

interface ReminderSwitchRowProps {
  label: string;
  expense: Expense;
  onChange: (reminderOn: boolean) => void;
}

/** The reminder switch of one expense, with the time of its next reminder. */
export function ReminderSwitchRow({ label, expense, onChange }: ReminderSwitchRowProps) {
  return (
    <SwitchRow
      icon={Bell}
      label={label}
      description={useReminderDescription(expense)}
      isOn={expense.reminderOn}
      onChange={onChange}
    />
  );
}
