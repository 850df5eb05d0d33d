import { useState } from 'react';
import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { ChoiceGrid } from '@/components/form/ChoiceGrid';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { listMonths } from '@/lib/dates';
import type { IsoMonth } from '@/lib/model';

interface MonthPickerProps {
  value: IsoMonth;
  onSelect: (month: IsoMonth) => void;
}

export function MonthPicker({ value, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [january, setJanuary] = useState(`${value.slice(0, 4)}-01`);
  const choices = listMonths(january, 12).map((month) => ({
    value: month,
    label: formatDate(month, 'month'),
    accessibleLabel: `${formatDate(month, 'month')} ${formatDate(month, 'year')}`,
  }));

  return (
    <>
      <PeriodStepper unit="year" month={january} onChange={setJanuary} />
      <ChoiceGrid
        label={t('common.chooseMonth')}
        choices={choices}
        columnCount={4}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}
