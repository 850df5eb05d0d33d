import { View } from '@tamagui/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { DateRow } from '@/components/form/DateRow';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { useUpdateExpense } from '@/hooks/useWrite';
import { addDays } from '@/lib/dates';
import { pauseExpense } from '@/lib/lifecycle';
import type { Expense, IsoDate } from '@/lib/model';

export function PauseSheet({
  expense,
  onClose,
}: {
  expense: Expense;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const updateExpense = useUpdateExpense(expense.id);
  const [fromDate, setFromDate] = useState(useToday());
  const [resumeDate, setResumeDate] = useState<IsoDate | null>(null);
  const isOrderValid = resumeDate === null || resumeDate > fromDate;

  return (
    <Sheet
      title={t('detail.pauseTitle')}
      description={t('detail.pauseHint')}
      onClose={onClose}
    >
      <View>
        <DateRow
          icon={Pause}
          label={t('detail.pauseFrom')}
          value={fromDate}
          minDate={expense.pauses.at(-1)?.resumeDate ?? undefined}
          onSelect={setFromDate}
        />
        <DateRow
          icon={Play}
          label={t('detail.resumeOn')}
          emptyLabel={t('detail.resumeUndecided')}
          value={resumeDate}
          minDate={addDays(fromDate, 1)}
          error={isOrderValid ? undefined : t('errors.resumeBeforePause')}
          onSelect={setResumeDate}
          onClear={() => setResumeDate(null)}
        />
      </View>
      <SheetButton
        label={t('detail.pause')}
        disabled={!isOrderValid}
        action={() =>
          updateExpense((stored) => pauseExpense(stored, { fromDate, resumeDate }))
        }
      />
    </Sheet>
  );
}
