import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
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
  badge?: ReactNode;
}

/** A row that opens the Detail screen of the payment's expense. */
export function PaymentRow({ payment, caption, badge }: PaymentRowProps) {
  const navigation = useNavigation();
  const usdKrwRate = useSetting('usdKrwRate');
  const { expense } = payment;
  return (
    <Touchable
      label={joinLabels(expense.name, caption, formatMoneyWithKrw(payment, usdKrwRate))}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    >
      <ExpenseSummary
        expense={expense}
        details={
          <Text variant="caption" flexShrink={1}>
            {caption}
          </Text>
        }
      >
        <MoneyText money={payment} />
        {badge}
      </ExpenseSummary>
    </Touchable>
  );
}
