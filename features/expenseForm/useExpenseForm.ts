import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  ALL_MONTHS,
  applyFormValues,
  findHistoryChange,
  type HistoryChange,
  hasEarlierPayments,
} from '@/features/expenseForm/applyForm';
import {
  type FormValues,
  formSchema,
  toFormValues,
} from '@/features/expenseForm/formSchema';
import { useHaptics } from '@/hooks/useHaptics';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { getFirstDate, getMonth } from '@/lib/dates';
import type { Expense, IsoMonth } from '@/lib/model';

/** What the user must still choose before a valid form is saved. */
type Prompt = 'firstMonth' | HistoryChange;

/** `expense` need not be stored yet. Saving twice writes the same id, never a duplicate. */
export function useExpenseForm(expense: Expense) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const currentMonth = getMonth(today);
  const runWrite = useWrite();
  const playHaptic = useHaptics();
  const [defaultValues] = useState(() => toFormValues(expense, today));
  const methods = useForm<FormValues>({
    defaultValues,
    resolver: zodResolver(formSchema),
  });
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const hasChosenFirstMonthRef = useRef(false);
  const isClosingRef = useRef(false);
  const hasHistory = hasEarlierPayments(expense, currentMonth);

  /** Leaves the screen without asking about unsaved edits. */
  function closeForm() {
    isClosingRef.current = true;
    navigation.goBack();
  }

  function saveExpense(changeFromMonth = ALL_MONTHS): Promise<boolean> {
    return runWrite(async (actions) => {
      const savedExpense = {
        ...applyFormValues(expense, methods.getValues(), {
          currentMonth,
          changeFromMonth,
        }),
        updatedAt: new Date().toISOString(),
      };
      await actions.saveRecords({ expenses: [savedExpense] });
      const isNew = expense.amount === null;
      showToast(t(isNew ? 'form.added' : 'form.saved', { name: savedExpense.name }));
      closeForm();
    });
  }

  function setFirstMonth(month: IsoMonth) {
    hasChosenFirstMonthRef.current = true;
    methods.setValue('startDate', getFirstDate(month), { shouldDirty: true });
  }

  // The default start month is only a guess for a bill that is not monthly.
  function needsFirstMonth(values: FormValues): boolean {
    const isNewCycle =
      expense.amount === null || values.intervalMonths !== expense.intervalMonths;
    const isMonthKnown =
      hasChosenFirstMonthRef.current ||
      values.startDate !== expense.startDate ||
      values.trialEndDate !== null;
    const isLongCycle = values.kind === 'recurring' && values.intervalMonths > 1;
    return isLongCycle && isNewCycle && !isMonthKnown;
  }

  async function handleValidSubmit(values: FormValues) {
    const historyChange = findHistoryChange(expense, values, currentMonth);
    if (historyChange) setPrompt(historyChange);
    else if (needsFirstMonth(values)) setPrompt('firstMonth');
    else await saveExpense();
  }

  const submitForm = useSingleFlight(() =>
    methods.handleSubmit(handleValidSubmit, () => playHaptic('error'))()
  );

  return {
    expense,
    methods,
    hasHistory,
    prompt,
    closePrompt: () => setPrompt(null),
    setFirstMonth,
    submitForm,
    saveExpense,
    closeForm,
    isClosing: () => isClosingRef.current,
  };
}

export type ExpenseFormController = ReturnType<typeof useExpenseForm>;
