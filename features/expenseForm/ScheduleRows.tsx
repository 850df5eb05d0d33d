import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import { DateRow } from '@/components/form/DateRow';
import { PickerRow } from '@/components/form/PickerRow';
import { SelectRow } from '@/components/form/SelectRow';
import { FirstMonthSheet } from '@/features/expenseForm/FirstMonthSheet';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { INTERVAL_MONTHS, type IsoMonth } from '@/lib/model';
import { getFirstBillingMonth } from '@/lib/schedule';

export function IntervalRow() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('intervalMonths');
  const options = INTERVAL_MONTHS.map((months) => ({
    value: months,
    label: t(`expense.interval.${months}`),
  }));
  return (
    <SelectRow
      icon={Repeat}
      label={t('fields.interval')}
      options={options}
      value={value}
      onSelect={setValue}
    />
  );
}

export function RequiredDateRow({ name }: { name: 'date' | 'startDate' }) {
  const { t } = useTranslation();
  const { value, setValue } = useFormField(name, 'endDate');
  return (
    <DateRow
      icon={Calendar}
      label={t(`fields.${name}`)}
      value={value}
      onSelect={setValue}
    />
  );
}

export function FirstMonthRow({ onSelect }: { onSelect: (month: IsoMonth) => void }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const startDate = useFormField('startDate').value;
  const billingDay = useFormField('billingDay').value;
  const sheet = useDisclosure();
  const month = getFirstBillingMonth(startDate, billingDay).isoMonth;
  return (
    <>
      <PickerRow
        icon={CalendarRange}
        label={t('form.firstMonth')}
        value={formatDate(month, 'shortMonthYear')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <FirstMonthSheet value={month} onSelect={onSelect} onClose={sheet.close} />
      )}
    </>
  );
}
