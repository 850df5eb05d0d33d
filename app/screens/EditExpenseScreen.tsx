import { Screen } from '@/components/layout/Screen';
import { ExpenseEditor } from '@/features/expenseForm/ExpenseEditor';
import { useRouteExpense } from '@/features/expenses/useRouteExpense';
import type { RootScreenProps } from '@/navigation/routes';

export function EditExpenseScreen({ route }: RootScreenProps<'EditExpense'>) {
  const { expenseId, isNewPreset = false } = route.params;
  const expense = useRouteExpense(expenseId);
  return (
    <Screen>
      {expense && (
        <ExpenseEditor key={expenseId} expense={expense} isNewPreset={isNewPreset} />
      )}
    </Screen>
  );
}
