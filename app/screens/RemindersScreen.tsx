import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ReminderList } from '@/features/reminders/ReminderList';
import { useTranslation } from '@/hooks/useTranslation';

export function RemindersScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('reminders.title')} />
      <ReminderList />
    </Screen>
  );
}
