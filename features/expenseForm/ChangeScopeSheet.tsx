import { View } from '@tamagui/core';
import { useState } from 'react';
import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { OptionRow } from '@/components/form/OptionRow';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { ALL_MONTHS } from '@/features/expenseForm/applyForm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getMonth } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';

interface ChangeScopeSheetProps {
  change: 'price' | 'interval';
  onSave: (changeFromMonth: IsoMonth) => Promise<boolean>;
  onClose: () => void;
}

/** Asks which months a changed price or interval applies to. */
export function ChangeScopeSheet({ change, onSave, onClose }: ChangeScopeSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const [correctsAll, setCorrectsAll] = useState(false);

  const fromMonthLabel =
    month === currentMonth
      ? t('form.change.fromThisMonth')
      : t('form.change.fromMonth', { month: formatDate(month, 'monthYear') });

  function selectMonth(selectedMonth: IsoMonth) {
    setMonth(selectedMonth);
    setCorrectsAll(false);
  }

  return (
    <Sheet title={t(`form.change.${change}Title`)} onClose={onClose}>
      <View gap={4}>
        <OptionRow
          role="radio"
          option={{ label: fromMonthLabel, description: t(`form.change.${change}Hint`) }}
          isChecked={!correctsAll}
          onPress={() => setCorrectsAll(false)}
        />
        <PeriodStepper unit="month" month={month} onChange={selectMonth} />
        <OptionRow
          role="radio"
          option={{
            label: t('form.change.correctAll'),
            description: t('form.change.correctAllHint'),
          }}
          isChecked={correctsAll}
          onPress={() => setCorrectsAll(true)}
        />
      </View>
      <SheetButton
        label={t('common.save')}
        action={() => onSave(correctsAll ? ALL_MONTHS : month)}
      />
    </Sheet>
  );
}
