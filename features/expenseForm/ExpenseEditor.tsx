import { Button } from '@/components/button/Button';
import { PillButton } from '@/components/button/PillButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { ExpenseForm } from '@/features/expenseForm/ExpenseForm';
import { LeaveGuard } from '@/features/expenseForm/LeaveGuard';
import { useExpenseForm } from '@/features/expenseForm/useExpenseForm';
import { useUndoOnLeave } from '@/features/expenseForm/useUndoOnLeave';
import { DeleteExpenseSheet } from '@/features/expenses/DeleteExpenseSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';

interface ExpenseEditorProps {
  expense: Expense;
  isNewPreset: boolean;
}

export function ExpenseEditor({ expense, isNewPreset }: ExpenseEditorProps) {
  const { t } = useTranslation();
  const form = useExpenseForm(expense);
  const deleteSheet = useDisclosure();
  useUndoOnLeave(expense.id, isNewPreset);

  return (
    <>
      <StackHeader
        title={expense.name}
        dismissLabel={t(isNewPreset ? 'form.later' : 'common.cancel')}
      >
        <PillButton tone="primary" label={t('common.save')} onPress={form.submitForm} />
      </StackHeader>
      <ExpenseForm form={form}>
        <Button tone="danger" label={t('common.delete')} onPress={deleteSheet.open} />
      </ExpenseForm>
      <LeaveGuard form={form} />
      {deleteSheet.isOpen && (
        <DeleteExpenseSheet
          expense={expense}
          onStop={form.closeForm}
          onClose={deleteSheet.close}
        />
      )}
    </>
  );
}
