import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Notice } from '@/components/feedback/Notice';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BudgetCard } from '@/features/dashboard/BudgetCard';
import { MonthTotalCard } from '@/features/dashboard/MonthTotalCard';
import { SummaryCarousel } from '@/features/dashboard/SummaryCarousel';
import { UpcomingPayments } from '@/features/dashboard/UpcomingPayments';
import { NoExpenses } from '@/features/expenses/NoExpenses';
import { PermissionBanner } from '@/features/reminders/PermissionBanner';
import { useAreRemindersBlocked } from '@/features/reminders/useReminderStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { useExpenses, useHasExpenses } from '@/store/householdContext';

function MissingAmountNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useExpenses().filter(({ amount }) => amount === null);
  const [firstDraft] = drafts;
  if (!firstDraft) return null;
  return (
    <Notice
      tone="accent"
      icon={PencilLine}
      title={t('dashboard.draftCount', { count: drafts.length })}
      message={t('dashboard.draftMessage', { name: firstDraft.name })}
      action={{
        label: t('expense.status.needsAmount'),
        onPress: () => navigation.navigate('EditExpense', { expenseId: firstDraft.id }),
      }}
    />
  );
}

export function Dashboard() {
  const hasExpenses = useHasExpenses();
  const areRemindersBlocked = useAreRemindersBlocked();

  return (
    <ScreenScrollView>
      {areRemindersBlocked && <PermissionBanner />}
      {hasExpenses ? <SummaryCarousel /> : <MonthTotalCard />}
      <MissingAmountNotice />
      <BudgetCard />
      {hasExpenses ? <UpcomingPayments /> : <NoExpenses />}
    </ScreenScrollView>
  );
}
