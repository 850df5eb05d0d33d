import { MonthSheet } from '@/components/sheet/MonthSheet';
import { useTranslation } from '@/hooks/useTranslation';
import type { IsoMonth } from '@/lib/model';

interface FirstMonthSheetProps {
  value: IsoMonth;
  onSelect: (month: IsoMonth) => void;
  onClose: () => void;
}

export function FirstMonthSheet(props: FirstMonthSheetProps) {
  const { t } = useTranslation();
  return (
    <MonthSheet
      {...props}
      title={t('form.firstMonthQuestion')}
      description={t('form.firstMonthHint')}
    />
  );
}
