import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { DAY_WIDTH_PERCENT, DayCell } from '@/components/calendar/DayCell';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import {
  getDayOfMonth,
  getFirstDate,
  getWeekday,
  listDates,
  MIN_DATE,
  WEEKDAYS,
} from '@/lib/dates';
import type { IsoDate, IsoMonth } from '@/lib/model';
import { joinLabels } from '@/lib/text';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

interface MonthGridProps {
  month: IsoMonth;
  selectedDate: IsoDate | null;
  minDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Renders content below the day's number. */
  renderDayDetail?: (date: IsoDate) => ReactNode;
  /** Describes that content for screen readers. */
  describeDayDetail?: (date: IsoDate) => string | undefined;
}

export function MonthGrid({ month, minDate = MIN_DATE, ...props }: MonthGridProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatNarrowWeekday } = useDateFormat();

  // Keyed by day, so that a month change moves the cells instead of mounting new ones.
  function renderDay(date: IsoDate) {
    const day = getDayOfMonth(date);
    const label = joinLabels(
      String(day),
      formatDate(date, 'weekdayMonthDay'),
      date === today && t('common.today'),
      props.describeDayDetail?.(date)
    );
    return (
      <DayCell
        key={day}
        day={day}
        label={label}
        isToday={date === today}
        isSelected={date === props.selectedDate}
        disabled={date < minDate}
        onPress={() => props.onSelect(date)}
      >
        {props.renderDayDetail?.(date)}
      </DayCell>
    );
  }

  return (
    <View role="radiogroup" aria-label={formatDate(month, 'monthYear')}>
      <XStack aria-hidden paddingVertical={6}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            flex={1}
            textAlign="center"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {formatNarrowWeekday(weekday)}
          </Text>
        ))}
      </XStack>
      <XStack flexWrap="wrap">
        <View width={`${getWeekday(getFirstDate(month)) * DAY_WIDTH_PERCENT}%`} />
        {listDates(month).map(renderDay)}
      </XStack>
    </View>
  );
}
