import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import {
  DAY_WIDTH_PERCENT,
  DayCell,
  type DayMarks,
  MARKED_CELL_HEIGHT,
} from '@/components/calendar/DayCell';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import {
  getDayOfMonth,
  getFirstDate,
  getWeekday,
  listDates,
  MIN_DATE,
  WEEKDAYS,
} from '@/lib/dates';
import type { IsoDate, IsoMonth } from '@/lib/model';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

/** Every month is as tall as six weeks, so that the payments below do not jump. */
const MARKED_GRID_HEIGHT = 6 * MARKED_CELL_HEIGHT;

interface MonthGridProps {
  month: IsoMonth;
  selectedDate: IsoDate | null;
  minDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  getMarks?: (date: IsoDate) => DayMarks;
}

export function MonthGrid({ month, minDate = MIN_DATE, ...props }: MonthGridProps) {
  const { formatDate, formatNarrowWeekday } = useDateFormat();
  const isShortWindow = useIsShortWindow();

  // Keyed by day, so that a month change moves the cells instead of mounting new ones.
  function renderDay(date: IsoDate) {
    return (
      <DayCell
        key={getDayOfMonth(date)}
        date={date}
        isSelected={date === props.selectedDate}
        disabled={date < minDate}
        marks={props.getMarks?.(date)}
        onSelect={props.onSelect}
      />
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
      <XStack
        flexWrap="wrap"
        alignContent="space-around"
        height={props.getMarks && !isShortWindow ? MARKED_GRID_HEIGHT : undefined}
      >
        <View width={`${getWeekday(getFirstDate(month)) * DAY_WIDTH_PERCENT}%`} />
        {listDates(month).map(renderDay)}
      </XStack>
    </View>
  );
}
