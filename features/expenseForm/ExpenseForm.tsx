import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { useScrollContentStyle } from '@/components/layout/useScrollContentStyle';
import { RowGroup } from '@/components/list/RowGroup';
import { AmountCard } from '@/features/expenseForm/AmountCard';
import { BillingDayRow } from '@/features/expenseForm/BillingDayRow';
import { ChangeScopeSheet } from '@/features/expenseForm/ChangeScopeSheet';
import { FirstMonthSheet } from '@/features/expenseForm/FirstMonthSheet';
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
import { getMonth } from '@/lib/dates';
import { EXPENSE_KINDS, type IsoMonth } from '@/lib/model';
import { CARD_GAP } from '@/theme/metrics';

/** Leaves room for a field's error between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 56;

/** Scrolls to the invalid fields after a rejected submit. */
function FormScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentStyle = useScrollContentStyle();
  const { submitCount, errors } = useFormState();

  const scrollToError = useEffectEvent(() => {
    if (errors.amountText || errors.name) scrollRef.current?.scrollTo({ y: 0 });
    else if (errors.memo || errors.endDate) scrollRef.current?.scrollToEnd();
  });
  useEffect(() => {
    if (submitCount > 0) scrollToError();
  }, [submitCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[contentStyle, { gap: CARD_GAP }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

function FormFields({ form }: { form: ExpenseFormController }) {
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

function SavePrompt({ form }: { form: ExpenseFormController }) {
  function submitWithFirstMonth(month: IsoMonth) {
    form.setFirstMonth(month);
    form.submitForm();
  }

  if (form.prompt === null) return null;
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
