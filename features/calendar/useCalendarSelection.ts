import { useToday } from '@/hooks/useToday';
import { getFirstDate, getMonth } from '@/lib/dates';
import { useViewStore } from '@/store/viewStore';

export function useCalendarSelection() {
  const today = useToday();
  const month = useViewStore(({ calendarMonth }) => calendarMonth) ?? getMonth(today);
  const defaultDate = month === getMonth(today) ? today : getFirstDate(month);
  const date = useViewStore(({ calendarDate }) => calendarDate) ?? defaultDate;
  return { month, date };
}
