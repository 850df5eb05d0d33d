import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { ChangeScopeSheet } from '@/features/expenseForm/ChangeScopeSheet';
import { FirstMonthSheet } from '@/features/expenseForm/FirstMonthSheet';
import { FormFields } from '@/features/expenseForm/FormFields';
import { FormScrollView } from '@/features/expenseForm/FormScrollView';
import type { ExpenseFormController } from '@/features/expenseForm/useExpenseForm';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';

function SavePrompt({ form }: { form: ExpenseFormController }) {
  const { t } = useTranslation();

  function submitWithFirstMonth(month: IsoMonth) {
    form.setFirstMonth(month);
    form.submitForm();
  }

  if (form.prompt === null) return null;
  if (form.prompt === 'kind') {
    return (
      <ConfirmSheet
        title={t('form.change.kindTitle')}
        description={t('form.change.kindHint')}
        confirmLabel={t('form.change.kindConfirm')}
        onConfirm={() => form.saveExpense()}
        onClose={form.closePrompt}
      />
    );
  }
  if (form.prompt === 'firstMonth') {
    return (
      <FirstMonthSheet
        value={getMonth(form.expense.startDate)}
        onSelect={submitWithFirstMonth}
        onClose={form.closePrompt}
      />
    );
  }
  return (
    <ChangeScopeSheet
      change={form.prompt}
      onSave={form.saveExpense}
      onClose={form.closePrompt}
    />
  );
}

interface ExpenseFormProps {
  form: ExpenseFormController;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ExpenseForm({ form, children }: ExpenseFormProps) {
  return (
    <FormProvider {...form.methods}>
      <FormScrollView>
        <FormFields form={form} />
        {children}
      </FormScrollView>
      <SavePrompt form={form} />
    </FormProvider>
  );
}
