import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import { RowValue } from '@/components/list/RowValue';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGroups } from '@/hooks/useGroups';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { findUnfinishedPause } from '@/lib/lifecycle';
import type { Expense, IsoDate } from '@/lib/model';

export function DetailFields({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { getCategory, getPaymentMethod } = useGroups();
  const pause = findUnfinishedPause(expense, useToday());
  const category = getCategory(expense.categoryId);
  const method = getPaymentMethod(expense.paymentMethodId);
  const startLabel = t(expense.kind === 'recurring' ? 'fields.startDate' : 'fields.date');
  const formatOptionalDate = (date?: IsoDate | null) =>
    date ? formatDate(date, 'fullDate') : '';

  const fields = [
    {
      icon: LayoutGrid,
      label: t('fields.category'),
      value: category.label,
      color: category.color,
    },
    { icon: CreditCard, label: t('fields.paymentMethod'), value: method.label },
    { icon: Calendar, label: startLabel, value: formatOptionalDate(expense.startDate) },
    {
      icon: Gift,
      label: t('fields.trialEndDate'),
      value: formatOptionalDate(expense.trialEndDate),
    },
    {
      icon: Pause,
      label: t('detail.pauseFrom'),
      value: formatOptionalDate(pause?.fromDate),
    },
    {
      icon: Play,
      label: t('detail.resumeOn'),
      value: formatOptionalDate(pause?.resumeDate),
    },
    {
      icon: CalendarX,
      label: t('fields.endDate'),
      value: formatOptionalDate(expense.endDate),
    },
    { icon: StickyNote, label: t('fields.memo'), value: expense.memo },
  ].filter(({ value }) => value !== '');

  return (
    <RowGroup>
      {fields.map(({ icon, label, value, color }) => (
        <Row key={label} icon={icon} label={label}>
          <RowValue value={value} color={color} />
        </Row>
      ))}
    </RowGroup>
  );
}
