import type { LucideIcon } from 'lucide-react-native';
import { DatePicker } from '@/components/calendar/DatePicker';
import { PickerRow } from '@/components/form/PickerRow';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetButton } from '@/components/sheet/SheetButton';
import { useSheetAction } from '@/components/sheet/useSheetAction';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import type { IsoDate } from '@/lib/model';

interface DateRowProps {
  icon: LucideIcon;
  label: string;
  /** Shown in the sheet. */
  description?: string;
  value: IsoDate | null;
  minDate?: IsoDate;
  error?: string;
  /** Shown while `value` is null. Defaults to "None". */
  emptyLabel?: string;
  onSelect: (date: IsoDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

function DateSheetContent({ value, minDate, onSelect, onClear }: DateRowProps) {
  const { t } = useTranslation();
  const selectDate = useSheetAction(onSelect);
  return (
    <>
      <DatePicker value={value} minDate={minDate} onSelect={selectDate} />
      {onClear && (
        <SheetButton tone="secondary" label={t('common.noDate')} action={onClear} />
      )}
    </>
  );
}

/** A form row that picks a date in a sheet. */
export function DateRow(props: DateRowProps) {
  const { t } = useTranslation();
  const { icon, label, description, value, error, emptyLabel = t('common.none') } = props;
  const { formatDate } = useDateFormat();
  const sheet = useDisclosure();
  return (
    <>
      <PickerRow
        icon={icon}
        label={label}
        value={value === null ? emptyLabel : formatDate(value, 'fullDate')}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} description={description} onClose={sheet.close}>
          <DateSheetContent {...props} />
        </Sheet>
      )}
    </>
  );
}
