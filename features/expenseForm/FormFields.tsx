import { SegmentedControl } from '@/components/form/SegmentedControl';
import { RowGroup } from '@/components/list/RowGroup';
import { AmountCard } from '@/features/expenseForm/AmountCard';
import { BillingDayRow } from '@/features/expenseForm/BillingDayRow';
import { CategoryRow, PaymentMethodRow } from '@/features/expenseForm/GroupRows';
import { OptionalDates } from '@/features/expenseForm/OptionalDates';
import { ReminderField } from '@/features/expenseForm/ReminderField';
import {
  FirstMonthRow,
  IntervalRow,
  RequiredDateRow,
} from '@/features/expenseForm/ScheduleRows';
import { MemoField, NameField } from '@/features/expenseForm/TextFields';
import type { ExpenseFormController } from '@/features/expenseForm/useExpenseForm';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useTranslation } from '@/hooks/useTranslation';
import { EXPENSE_KINDS } from '@/lib/model';

export function FormFields({ form }: { form: ExpenseFormController }) {
  const { t } = useTranslation();
  const kind = useFormField('kind');
  const isRecurring = kind.value === 'recurring';
  const isLongCycle = useFormField('intervalMonths').value > 1;
  const hasTrial = useFormField('trialEndDate').value !== null;
  const asksForMonth = isLongCycle && !hasTrial && !form.hasHistory;

  return (
    <>
      <AmountCard autoFocus={form.expense.amount === null} />
      <SegmentedControl
        label={t('fields.kind')}
        segments={EXPENSE_KINDS.map((value) => ({
          value,
          label: t(`expense.kind.${value}`),
        }))}
        value={kind.value}
        onChange={kind.setValue}
      />
      <RowGroup>
        <NameField />
        {isRecurring ? <BillingDayRow /> : <RequiredDateRow name="date" />}
        {isRecurring && <IntervalRow />}
        {isRecurring && asksForMonth && <FirstMonthRow onSelect={form.setFirstMonth} />}
        {isRecurring && !asksForMonth && <RequiredDateRow name="startDate" />}
        <CategoryRow />
        <PaymentMethodRow />
      </RowGroup>
      <ReminderField expense={form.expense} />
      <MemoField />
      {isRecurring && <OptionalDates hasHistory={form.hasHistory} />}
    </>
  );
}
