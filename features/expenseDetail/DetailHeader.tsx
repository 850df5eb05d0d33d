import { View } from '@tamagui/core';
import { StyleSheet } from 'react-native';
import { ExpenseTile } from '@/components/expense/ExpenseTile';
import { StatusBadge } from '@/components/expense/StatusBadge';
import { FittedText } from '@/components/FittedText';
import { Text } from '@/components/Text';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useScheduleText } from '@/hooks/useScheduleText';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { getCurrentTerms, getExpenseStatus, getRegularPrice } from '@/lib/lifecycle';
import type { Expense } from '@/lib/model';
import { convertToKrw, formatKrw, formatKrwEstimate, formatMoney } from '@/lib/money';
import type { Payment } from '@/lib/payments';
import { useSetting } from '@/store/householdContext';

interface DetailHeaderProps {
  expense: Expense;
  nextPayment: Payment | null;
}

export function DetailHeader({ expense, nextPayment }: DetailHeaderProps) {
  const { t } = useTranslation();
  const today = useToday();
  const usdKrwRate = useSetting('usdKrwRate');
  const contentWidth = useContentWidth();
  const terms = getCurrentTerms(expense, nextPayment, today);
  const price = getRegularPrice(expense, nextPayment, today);
  const summaryParts = [useScheduleText(expense)];

  if (terms) {
    const yearlyKrw = convertToKrw(terms, usdKrwRate) * (12 / terms.intervalMonths);
    summaryParts.push(t('detail.yearlyCost', { amount: formatKrw(yearlyKrw) }));
  }

  return (
    <View alignItems="center" gap={2} paddingBottom={6}>
      <ExpenseTile expense={expense} size={60} />
      <Text
        variant="headline"
        role="heading"
        aria-level={1}
        textAlign="center"
        style={styles.name}
      >
        {expense.name}
      </Text>
      {price && (
        <FittedText fontSize={36} maxWidth={contentWidth}>
          {formatMoney(price)}
        </FittedText>
      )}
      {price?.currency === 'USD' && (
        <Text variant="bodyStrong" color="muted">
          {formatKrwEstimate(price, usdKrwRate)}
        </Text>
      )}
      <Text color="muted" textAlign="center" style={styles.summary}>
        {summaryParts.join(' · ')}
      </Text>
      <StatusBadge status={getExpenseStatus(expense, nextPayment, today)} />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 8, maxWidth: '100%' },
  summary: { marginBottom: 4 },
});
