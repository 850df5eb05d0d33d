import { useUpdateExpense } from '@/hooks/useWrite';

export function useSetReminder(expenseId: string) {
  const updateExpense = useUpdateExpense(expenseId);
  return (reminderOn: boolean) =>
    updateExpense((expense) => ({ ...expense, reminderOn }));
}
