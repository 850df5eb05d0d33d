import { View } from '@tamagui/core';
import { useState } from 'react';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { MonthPicker } from '@/components/calendar/MonthPicker';
import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { useToday } from '@/hooks/useToday';
import { getLaterDate, getMonth, MIN_DATE } from '@/lib/dates';
import type { IsoDate, IsoMonth } from '@/lib/model';

/** The height with six weeks, so that the arrows do not move between months. */
const PICKER_HEIGHT = 346;

interface DatePickerProps {
  value: IsoDate | null;
  minDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DatePicker({ value, minDate = MIN_DATE, onSelect }: DatePickerProps) {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(getLaterDate(value ?? today, minDate)));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function showMonth(selectedMonth: IsoMonth) {
    setMonth(selectedMonth);
    setIsChoosingMonth(false);
  }

  return (
    <View gap={8} minHeight={PICKER_HEIGHT}>
      {isChoosingMonth ? (
        <MonthPicker value={month} onSelect={showMonth} />
      ) : (
        <>
          <PeriodStepper
            unit="month"
            month={month}
            onChange={setMonth}
            onLabelPress={() => setIsChoosingMonth(true)}
          />
          <MonthGrid
            month={month}
            selectedDate={value}
            minDate={minDate}
            onSelect={onSelect}
          />
        </>
      )}
    </View>
  );
}
