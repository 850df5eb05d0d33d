import { useMemo } from 'react';
import type { IsoMonth } from '@/lib/model';
import { listMonthPayments, type Payment } from '@/lib/payments';
import { useExpenses, useSetting } from '@/store/householdContext';

export function useMonthPayments(month: IsoMonth): Payment[] {
  const expenses = useExpenses();
  const usdKrwRate = useSetting('usdKrwRate');
  return useMemo(
    () => listMonthPayments(expenses, month, usdKrwRate),
    [expenses, month, usdKrwRate]
  );
}
