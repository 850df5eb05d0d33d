import { useDeferredValue, useMemo } from 'react';
import type { IsoMonth } from '@/lib/model';
import { createYearSummarizer, type YearSummary } from '@/lib/totals';
import { useExpenses, useSetting } from '@/store/householdContext';

/** Totals the twelve months from `firstMonth`, after more urgent renders. */
export function useYearSummary(firstMonth: IsoMonth): YearSummary {
  const expenses = useDeferredValue(useExpenses());
  const deferredMonth = useDeferredValue(firstMonth);
  const usdKrwRate = useSetting('usdKrwRate');
  const summarizeYear = useMemo(() => createYearSummarizer(usdKrwRate), [usdKrwRate]);
  return useMemo(
    () => summarizeYear(expenses, deferredMonth),
    [summarizeYear, expenses, deferredMonth]
  );
}
