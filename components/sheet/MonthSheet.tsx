import { MonthPicker } from '@/components/calendar/MonthPicker';
import { Sheet, type SheetProps } from '@/components/sheet/Sheet';
import { type SheetAction, useSheetAction } from '@/components/sheet/useSheetAction';
import type { IsoMonth } from '@/lib/model';

interface MonthSheetProps extends SheetProps {
  value: IsoMonth;
  onSelect: SheetAction<[IsoMonth]>;
}

function MonthSheetContent({ value, onSelect }: MonthSheetProps) {
  return <MonthPicker value={value} onSelect={useSheetAction(onSelect)} />;
}

export function MonthSheet(props: MonthSheetProps) {
  return (
    <Sheet {...props}>
      <MonthSheetContent {...props} />
    </Sheet>
  );
}
