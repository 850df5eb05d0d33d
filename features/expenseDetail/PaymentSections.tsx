import { useMemo, useState } from 'react';
import { EmptyCard } from '@/components/feedback/EmptyCard';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { DueEntryList } from '@/features/expenseDetail/DueEntryList';
import {
  type DueEntry,
  listDueEntries,
  listEntryPayments,
} from '@/features/expenseDetail/dueEntries';
import { PaymentOverrideSheet } from '@/features/expenseDetail/PaymentOverrideSheet';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense, Terms } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import { sumPayments } from '@/lib/totals';
import { useSetting } from '@/store/householdContext';

/** The coming and the past payments of a recurring expense. */
export function PaymentSections({ expense }: { expense: Expense & Terms }) {
  const { t } = useTranslation();
  const today = useToday();
  const usdKrwRate = useSetting('usdKrwRate');
  const [selectedEntry, setSelectedEntry] = useState<DueEntry | null>(null);
  const { past, upcoming } = useMemo(
    () => listDueEntries(expense, today, usdKrwRate),
    [expense, today, usdKrwRate]
  );

  const pastPayments = listEntryPayments(past);
  const paymentCountText = t('common.paymentCount', { count: pastPayments.length });
  const historySummary = `${paymentCountText} · ${formatKrw(sumPayments(pastPayments))}`;
  const remainingText = t('detail.paymentsLeft', {
    count: listEntryPayments(upcoming).length,
  });

  return (
    <>
      {upcoming.length > 0 && (
        <>
          <SectionHeader
            title={t('detail.upcoming')}
            detail={expense.endDate === null ? undefined : remainingText}
          />
          <DueEntryList entries={upcoming} initialCount={2} onSelect={setSelectedEntry} />
        </>
      )}
      <SectionHeader
        title={t('detail.history')}
        detail={past.length > 0 ? historySummary : undefined}
      />
      {past.length > 0 ? (
        <DueEntryList entries={past} initialCount={6} onSelect={setSelectedEntry} />
      ) : (
        <EmptyCard message={t('detail.noHistory')} />
      )}
      {selectedEntry && (
        <PaymentOverrideSheet
          expenseId={expense.id}
          entry={selectedEntry}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
