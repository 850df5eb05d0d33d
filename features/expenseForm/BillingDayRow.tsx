import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { ChoiceGrid } from '@/components/form/ChoiceGrid';
import { PickerRow } from '@/components/form/PickerRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheetAction } from '@/components/sheet/useSheetAction';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { LAST_BILLING_DAY } from '@/lib/model';

function DayGrid({
  value,
  onSelect,
}: {
  value: number;
  onSelect: (day: number) => void;
}) {
  const { t } = useTranslation();
  const numberedDays = Array.from({ length: LAST_BILLING_DAY - 1 }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
  const lastDay = {
    value: LAST_BILLING_DAY,
    label: t('form.lastDayChoice'),
    columnSpan: 3,
  };
  return (
    <ChoiceGrid
      label={t('fields.billingDay')}
      choices={[...numberedDays, lastDay]}
      columnCount={7}
      value={value}
      onSelect={useSheetAction(onSelect)}
    />
  );
}

export function BillingDayRow() {
  const { t } = useTranslation();
  const { formatDayOrdinal } = useDateFormat();
  const { value, setValue } = useFormField('billingDay');
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow
        icon={CalendarClock}
        label={t('fields.billingDay')}
        value={value === LAST_BILLING_DAY ? t('form.lastDay') : formatDayOrdinal(value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={t('fields.billingDay')}
          description={t('form.billingDayHint')}
          onClose={sheet.close}
        >
          <DayGrid value={value} onSelect={setValue} />
        </Sheet>
      )}
    </>
  );
}
