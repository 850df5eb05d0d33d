import { useTranslation } from 'react-i18next';
import { MonthSheet } from '@/components/sheet/MonthSheet';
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
