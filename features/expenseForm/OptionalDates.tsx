import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Gift from 'lucide-react-native/icons/gift';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Touchable } from '@/components/button/Touchable';
import { DateRow } from '@/components/form/DateRow';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/list/Row';
import { RowGroup } from '@/components/list/RowGroup';
import { useFormField } from '@/features/expenseForm/useFormField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import { getDayOfMonth } from '@/lib/dates';
import type { IsoDate } from '@/lib/model';

/** The end date and the free trial, collapsed until one of them is needed. */
export function OptionalDates({ hasHistory }: { hasHistory: boolean }) {
  const { t } = useTranslation();
  const startDate = useFormField('startDate', 'endDate');
  const endDate = useFormField('endDate');
  const trialEndDate = useFormField('trialEndDate');
  const billingDay = useFormField('billingDay');
  // A new trial would remove the payments that were already made.
  const offersTrial = !hasHistory || trialEndDate.value !== null;
  const section = useDisclosure(
    hasHistory || endDate.value !== null || trialEndDate.value !== null
  );

  function selectTrialEndDate(date: IsoDate) {
    trialEndDate.setValue(date);
    billingDay.setValue(getDayOfMonth(date));
  }

  if (!section.isOpen) {
    return (
      <RowGroup>
        <Touchable
          label={t('form.optionalDates')}
          aria-expanded={false}
          onPress={section.open}
        >
          <Row
            icon={SlidersHorizontal}
            label={t('form.optionalDates')}
            accessory={<Icon icon={ChevronDown} size={18} />}
          />
        </Touchable>
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <DateRow
        icon={CalendarX}
        label={t('fields.endDate')}
        description={t('form.endDateHint')}
        value={endDate.value}
        minDate={startDate.value}
        error={endDate.error}
        onSelect={endDate.setValue}
        onClear={() => endDate.setValue(null)}
      />
      {offersTrial && (
        <DateRow
          icon={Gift}
          label={t('fields.trialEndDate')}
          description={t('form.trialHint')}
          value={trialEndDate.value}
          minDate={startDate.value}
          onSelect={selectTrialEndDate}
          onClear={() => trialEndDate.setValue(null)}
        />
      )}
    </RowGroup>
  );
}
