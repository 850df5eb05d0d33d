import type { BadgeProps } from '@/components/Badge';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { countDaysBetween } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/** Returns a function that gives the D-n badge of a payment date. */
export function useCountdownBadge() {
  const { t } = useTranslation();
  const today = useToday();

  return (date: IsoDate): BadgeProps => {
    const dayCount = countDaysBetween(today, date);
    return {
      label: dayCount === 0 ? t('common.dDay') : t('common.dMinus', { dayCount }),
      tone: dayCount <= 1 ? 'accent' : 'neutral',
    };
  };
}
