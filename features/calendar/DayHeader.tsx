import { XStack } from '@tamagui/stacks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { PillButton } from '@/components/button/PillButton';
import { SplitRow } from '@/components/layout/SplitRow';
import { Text } from '@/components/Text';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import type { IsoDate } from '@/lib/model';
import { formatKrw } from '@/lib/money';
import type { Payment } from '@/lib/payments';
import { sumPayments } from '@/lib/totals';
import { setCalendarMonth } from '@/store/viewStore';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

export function DayHeader({ date, payments }: { date: IsoDate; payments: Payment[] }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const isToday = useToday() === date;
  return (
    <SplitRow minHeight={MIN_TOUCH_SIZE} paddingHorizontal={2}>
      <XStack alignItems="center" flexWrap="wrap" flexShrink={1} columnGap={10}>
        <Text variant="section" role="heading" aria-level={2}>
          {formatDate(date, 'weekdayMonthDay')}
        </Text>
        {!isToday && (
          <PillButton
            tone="tinted"
            leadingIcon={Undo2}
            label={t('calendar.backToToday')}
            onPress={() => setCalendarMonth(null)}
          />
        )}
      </XStack>
      {payments.length > 0 && (
        <Text variant="section" testID="day-total">
          {formatKrw(sumPayments(payments))}
        </Text>
      )}
    </SplitRow>
  );
}
