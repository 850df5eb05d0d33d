import { View } from '@tamagui/core';
import { useMemo } from 'react';
import { ExpenseTile } from '@/components/expense/ExpenseTile';
import { SwitchRow } from '@/components/form/SwitchRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { CardList } from '@/components/list/CardList';
import { useReminderState } from '@/features/reminders/ReminderProvider';
import { ReminderSettings } from '@/features/reminders/ReminderSettings';
import { ReminderStatusCard } from '@/features/reminders/ReminderStatusCard';
import { useReminderFormat } from '@/features/reminders/useReminderFormat';
import { useReminderTiming } from '@/features/reminders/useReminderTiming';
import { useSetReminder } from '@/features/reminders/useSetReminder';
import { useTranslation } from '@/hooks/useTranslation';
import type { Payment } from '@/lib/payments';
import { useExpenses } from '@/store/householdContext';
import { CARD_GAP } from '@/theme/metrics';

function ReminderListRow({ payment: { expense, date } }: { payment: Payment }) {
  const { t } = useTranslation();
  const { formatFireTime } = useReminderFormat();
  const setReminder = useSetReminder(expense.id);
  const isScheduled = useReminderState(
    ({ notificationIds }) => expense.id in notificationIds
  );
  const scheduleText = isScheduled ? formatFireTime(date) : t('reminders.notScheduled');

  return (
    <SwitchRow
      leading={<ExpenseTile expense={expense} />}
      label={expense.name}
      description={expense.reminderOn ? scheduleText : t('reminders.off')}
      isOn={expense.reminderOn}
      onChange={setReminder}
    />
  );
}

export function ReminderList() {
  const { t } = useTranslation();
  const expenses = useExpenses();
  const timing = useReminderTiming();
  const payments = useMemo(
    () => timing.listRemindablePayments(expenses),
    [expenses, timing]
  );

  return (
    <CardList
      items={payments}
      getKey={({ expense }) => expense.id}
      renderRow={(payment) => <ReminderListRow payment={payment} />}
      header={
        <View gap={CARD_GAP} paddingBottom={8}>
          <ReminderStatusCard />
          <ReminderSettings />
          {payments.length > 0 && <SectionHeader title={t('reminders.scheduled')} />}
        </View>
      }
    />
  );
}
