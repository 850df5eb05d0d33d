import { Screen } from '@/components/layout/Screen';
import { ExpenseCreator } from '@/features/expenseForm/ExpenseCreator';
import type { RootScreenProps } from '@/navigation/routes';

export function AddExpenseScreen({ route }: RootScreenProps<'AddExpense'>) {
  return (
    <Screen>
      <ExpenseCreator initialMode={route.params.mode} />
    </Screen>
  );
}
