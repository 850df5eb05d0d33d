import Clock from 'lucide-react-native/icons/clock';
import { LinkRow } from '@/components/list/LinkRow';
import { ReminderTimeSheet } from '@/features/reminders/ReminderTimeSheet';
import { useReminderFormat } from '@/features/reminders/useReminderFormat';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';

export function ReminderTimeRow() {
  const { t } = useTranslation();
  const { time } = useReminderFormat();
  const sheet = useDisclosure();
  return (
    <>
      <LinkRow
        icon={Clock}
        label={t('reminders.time')}
        value={time}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ReminderTimeSheet onClose={sheet.close} />}
    </>
  );
}
