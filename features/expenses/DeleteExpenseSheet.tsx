import { useState } from 'react';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { canStopExpense, getDefaultStopDate } from '@/lib/lifecycle';
import type { Expense } from '@/lib/model';
import { hasPaymentBefore } from '@/lib/payments';

interface DeleteExpenseSheetProps {
  expense: Expense;
  /** Called after the expense was stopped instead of deleted. */
  onStop?: () => void;
  onClose: () => void;
}

export function DeleteExpenseSheet({
  expense,
  onStop,
  onClose,
}: DeleteExpenseSheetProps) {
  const { t } = useTranslation();
  const { id, name } = expense;
  const today = useToday();
  const runWrite = useWrite();
  const showToast = useToast();
  const [offersStop] = useState(
    canStopExpense(expense, today) && hasPaymentBefore(expense, today)
  );

  const deleteExpense = () =>
    runWrite(async (actions) => {
      await actions.deleteExpense(id);
      showToast(t('expense.deleted', { name }));
    });

  const stopExpense = () =>
    runWrite(async (actions) => {
      await actions.updateExpense(id, (stored) => ({
        ...stored,
        endDate: getDefaultStopDate(stored, today),
      }));
      showToast(t('expense.stopped', { name }));
      onStop?.();
    });

  return (
    <ConfirmSheet
      title={t('common.deleteNamed', { name })}
      description={t(offersStop ? 'expense.deleteWithHistory' : 'expense.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteExpense}
      onClose={onClose}
    >
      {offersStop && (
        <SheetButton tone="tinted" label={t('expense.stop')} action={stopExpense} />
      )}
    </ConfirmSheet>
  );
}
