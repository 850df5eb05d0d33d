import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { DateRow } from '@/components/form/DateRow';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateExpense } from '@/hooks/useWrite';
import { getDefaultStopDate } from '@/lib/lifecycle';
import type { Expense } from '@/lib/model';

export function StopSheet({
  expense,
  onClose,
}: {
  expense: Expense;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const updateExpense = useUpdateExpense(expense.id);
  const [endDate, setEndDate] = useState(getDefaultStopDate(expense, useToday()));

  return (
    <Sheet title={t('expense.stop')} description={t('detail.stopHint')} onClose={onClose}>
      <DateRow
        icon={CalendarX}
        label={t('fields.endDate')}
        description={t('form.endDateHint')}
        value={endDate}
        minDate={expense.startDate}
        onSelect={setEndDate}
      />
      <SheetButton
        label={t('detail.stopConfirm')}
        action={() => updateExpense((stored) => ({ ...stored, endDate }))}
      />
    </Sheet>
  );
}
