import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { AddExpenseButton } from '@/features/expenses/AddExpenseButton';
import { ExpenseList } from '@/features/expenses/ExpenseList';
import { NoExpenses } from '@/features/expenses/NoExpenses';
import { SortButton } from '@/features/expenses/SortButton';
import { useTranslation } from '@/hooks/useTranslation';
import { useHasExpenses } from '@/store/householdContext';

export function ExpensesScreen() {
  const { t } = useTranslation();
  const hasExpenses = useHasExpenses();
  return (
    <Screen>
      <TabHeader title={t('tabs.Expenses')}>{hasExpenses && <SortButton />}</TabHeader>
      {hasExpenses ? (
        <ExpenseList />
      ) : (
        <ScreenScrollView>
          <NoExpenses />
        </ScreenScrollView>
      )}
      <AddExpenseButton />
    </Screen>
  );
}
