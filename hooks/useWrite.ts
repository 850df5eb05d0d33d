import { useCallback } from 'react';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import { logError } from '@/lib/logError';
import type { Expense, Settings } from '@/lib/model';
import { useHouseholdStore } from '@/store/householdContext';
import type { HouseholdActions } from '@/store/householdStore';

/** Returns a function that runs a store action, reports a failure and resolves to success. */
export function useWrite() {
  const { t } = useTranslation();
  const { actions } = useHouseholdStore();
  const showToast = useToast();

  return useCallback(
    async (operation: (actions: HouseholdActions) => Promise<void>): Promise<boolean> => {
      try {
        await operation(actions);
        return true;
      } catch (error) {
        logError('Database write', error);
        showToast(t('common.saveFailed'), { type: 'error' });
        return false;
      }
    },
    [actions, showToast, t]
  );
}

export function useUpdateSettings() {
  const runWrite = useWrite();
  return (changes: Partial<Settings>) =>
    runWrite((actions) => actions.updateSettings(changes));
}

export function useUpdateExpense(expenseId: string) {
  const runWrite = useWrite();
  return (transform: (expense: Expense) => Expense) =>
    runWrite((actions) => actions.updateExpense(expenseId, transform));
}
