import { useNavigation } from '@react-navigation/native';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Touchable } from '@/components/button/Touchable';
import { ExpenseSummary } from '@/components/expense/ExpenseSummary';
import { MoneyText } from '@/components/expense/MoneyText';
import { Text } from '@/components/Text';
import { formatMoneyWithKrw } from '@/lib/money';
import type { Payment } from '@/lib/payments';
import { joinLabels } from '@/lib/text';
import { useSetting } from '@/store/householdContext';

interface PaymentRowProps {
  payment: Payment;
  caption: string;
  badge?: BadgeProps;
}

/** A row that opens the Detail screen of the payment's expense. */
export function PaymentRow({ payment, caption, badge }: PaymentRowProps) {
  const navigation = useNavigation();
  const usdKrwRate = useSetting('usdKrwRate');
  const { expense } = payment;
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
}
