import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { MonthSheet } from '@/components/sheet/MonthSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTranslation } from '@/hooks/useTranslation';
import type { IsoMonth } from '@/lib/model';

interface MonthSelectorProps {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
}

/** Arrows for the adjacent months, and a sheet for any other. */
export function MonthSelector({ month, onChange }: MonthSelectorProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <PeriodStepper
        unit="month"
        month={month}
        onChange={onChange}
        onLabelPress={sheet.open}
      />
      {sheet.isOpen && (
        <MonthSheet
          title={t('common.chooseMonth')}
          value={month}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
