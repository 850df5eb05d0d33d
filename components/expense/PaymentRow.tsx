import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/button/Touchable';
import { ExpenseSummary } from '@/components/expense/ExpenseSummary';
import { MoneyText } from '@/components/expense/MoneyText';
import { useCountdownBadge } from '@/components/expense/useCountdownBadge';
import { Text } from '@/components/Text';
import { formatMoneyWithKrw } from '@/lib/money';
import type { Payment } from '@/lib/payments';
import { joinLabels } from '@/lib/text';
import { useSetting } from '@/store/householdContext';

// The payment is spread into the props, so that a recomputed equal one skips the render.
interface PaymentRowProps extends Payment {
  caption: string;
  showsCountdown?: boolean;
}

/** A row that opens the Detail screen of the payment's expense. */
export const PaymentRow = memo(function PaymentRow({
  caption,
  showsCountdown,
  ...payment
}: PaymentRowProps) {
  const navigation = useNavigation();
  const usdKrwRate = useSetting('usdKrwRate');
  const getCountdownBadge = useCountdownBadge();
  const { expense, date } = payment;
  const badge = showsCountdown ? getCountdownBadge(date) : undefined;
  return (
    <Touchable
      label={joinLabels(
        expense.name,
        caption,
        formatMoneyWithKrw(payment, usdKrwRate),
        badge?.label
      )}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    >
      <ExpenseSummary
        expense={expense}
        details={
          <Text variant="caption" flexShrink={1} numberOfLines={2}>
            {caption}
          </Text>
        }
      >
        <MoneyText money={payment} />
        {badge && <Badge {...badge} />}
      </ExpenseSummary>
    </Touchable>
  );
});
