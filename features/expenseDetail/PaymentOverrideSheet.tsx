import { NumberSheet } from '@/components/sheet/NumberSheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import type { DueEntry } from '@/features/expenseDetail/dueEntries';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateExpense } from '@/hooks/useWrite';
import { parseAmount } from '@/lib/amountParser';
import { getMonth } from '@/lib/dates';
import { setPaymentOverride } from '@/lib/lifecycle';
import type { PaymentOverride } from '@/lib/model';
import { CURRENCY_SYMBOLS, formatAmount, formatMoney } from '@/lib/money';

interface PaymentOverrideSheetProps {
  expenseId: string;
  entry: DueEntry;
  onClose: () => void;
}

export function PaymentOverrideSheet({
  expenseId,
  entry,
  onClose,
}: PaymentOverrideSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const updateExpense = useUpdateExpense(expenseId);
  const { date, payment, regularPrice, isOverridden } = entry;
  const { amount, currency } = payment ?? regularPrice;

  const saveOverride = (override: PaymentOverride | null) =>
    updateExpense((expense) => setPaymentOverride(expense, getMonth(date), override));

  function parseOverride(text: string) {
    const result = parseAmount(text, currency);
    if (!result.ok) return { error: t(`errors.${result.error}`) };
    const isRegular =
      result.amount === regularPrice.amount && currency === regularPrice.currency;
    return { value: isRegular ? null : { amount: result.amount, currency } };
  }

  return (
    <NumberSheet
      title={formatDate(date, 'fullDate')}
      description={t('detail.overrideHint', { amount: formatMoney(regularPrice) })}
      inputLabel={t('detail.overrideAmount')}
      symbol={CURRENCY_SYMBOLS[currency]}
      initialText={formatAmount({ amount, currency })}
      allowsDecimals={currency === 'USD'}
      autoFocus={false}
      parseText={parseOverride}
      onSave={saveOverride}
      onClose={onClose}
    >
      {payment && (
        <SheetButton
          tone="secondary"
          label={t('detail.skip')}
          action={() => saveOverride('skipped')}
        />
      )}
      {isOverridden && (
        <SheetButton
          tone="secondary"
          label={t(payment ? 'detail.undoAmount' : 'detail.undoSkip')}
          action={() => saveOverride(null)}
        />
      )}
    </NumberSheet>
  );
}
