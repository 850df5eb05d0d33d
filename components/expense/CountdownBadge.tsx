import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { useToday } from '@/hooks/useToday';
import { countDaysBetween } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

export function CountdownBadge({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), date);
  return (
    <Badge
      label={dayCount === 0 ? t('common.dDay') : t('common.dMinus', { dayCount })}
      tone={dayCount <= 1 ? 'accent' : 'neutral'}
    />
  );
}
