import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import type { Money } from '@/lib/model';
import { formatKrwEstimate, formatMoney } from '@/lib/money';
import { useSetting } from '@/store/householdContext';

/** Shows `₩13,500`, or `$10.00 (≈₩13,500)` with the estimate de-emphasized. */
export function MoneyText({ money, isDimmed }: { money: Money; isDimmed?: boolean }) {
  const usdKrwRate = useSetting('usdKrwRate');
  return (
    <Text variant="bodyStrong" color={isDimmed ? 'muted' : 'text'} style={styles.amount}>
      {formatMoney(money)}
      {money.currency === 'USD' && (
        <Text variant="caption">{` (${formatKrwEstimate(money, usdKrwRate)})`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { textAlign: 'right', maxWidth: '100%', marginLeft: 'auto' },
});
