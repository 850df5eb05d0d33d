import { useWatch } from 'react-hook-form';
import { RowGroup } from '@/components/list/RowGroup';
import { applyFormValues } from '@/features/expenseForm/applyForm';
import type { FormValues } from '@/features/expenseForm/formSchema';
import { useFormField } from '@/features/expenseForm/useFormField';
import { ReminderSwitchRow } from '@/features/reminders/ReminderSwitchRow';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import type { Expense } from '@/lib/model';

export function ReminderField({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const { setValue } = useFormField('reminderOn');
  // Reminder dates do not depend on the amount, which may still be blank.
  const values = useWatch({
    compute: (current: FormValues) => ({ ...current, amountText: '1' }),
  });
  const preview = applyFormValues(expense, values, {
    currentMonth,
    changeFromMonth: currentMonth,
  });

  return (
    <RowGroup>
      <ReminderSwitchRow
        label={t('form.remindMe')}
        expense={preview}
        onChange={setValue}
      />
    </RowGroup>
  );
}
