import { XStack } from '@tamagui/stacks';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Badge } from '@/components/Badge';
import { useCountdownBadge } from '@/components/expense/useCountdownBadge';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import { Text } from '@/components/Text';
import { DetailActions } from '@/features/expenseDetail/DetailActions';
import { DetailFields } from '@/features/expenseDetail/DetailFields';
import { DetailHeader } from '@/features/expenseDetail/DetailHeader';
import { PaymentSections } from '@/features/expenseDetail/PaymentSections';
import { ReminderSwitchRow } from '@/features/reminders/ReminderSwitchRow';
import { useSetReminder } from '@/features/reminders/useSetReminder';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';
import { findNextPayment } from '@/lib/payments';
import { hasTerms } from '@/lib/schedule';
import { useSetting } from '@/store/householdContext';

export function ExpenseDetail({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const { formatNearDate } = useDateFormat();
  const getCountdownBadge = useCountdownBadge();
  const setReminder = useSetReminder(expense.id);
  const nextPayment = findNextPayment(expense, useToday(), useSetting('usdKrwRate'));

  return (
    <ScreenScrollView>
      <DetailHeader expense={expense} nextPayment={nextPayment} />
      <RowGroup>
        <Row icon={CalendarClock} label={t('detail.nextPayment')}>
          {nextPayment ? (
            <XStack alignItems="center" flexShrink={1} flexWrap="wrap" columnGap={8}>
              <Text>{formatNearDate(nextPayment.date, 'weekdayMonthDay')}</Text>
              <Badge {...getCountdownBadge(nextPayment.date)} />
            </XStack>
          ) : (
            <Text color="muted">{t('common.none')}</Text>
          )}
        </Row>
        <ReminderSwitchRow
          label={t('fields.reminder')}
          expense={expense}
          onChange={setReminder}
        />
      </RowGroup>
      <DetailFields expense={expense} />
      {hasTerms(expense) && <PaymentSections expense={expense} />}
      <DetailActions expense={expense} />
    </ScreenScrollView>
  );
}
