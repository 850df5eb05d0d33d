import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpenseTile } from '@/components/expense/ExpenseTile';
import { Text } from '@/components/Text';
import type { Expense } from '@/lib/model';

/** Below this width for the name, the amount moves to a line of its own. */
const MIN_NAME_WIDTH = 84;

interface ExpenseSummaryProps {
  expense: Expense;
  /** The line below the name. */
  details: ReactNode;
  isDimmed?: boolean;
  /** The amount and whatever goes below it. */
  children: ReactNode;
}

/** The content of a row about one expense: tile, name, details and amount. */
export function ExpenseSummary({
  expense,
  details,
  isDimmed,
  children,
}: ExpenseSummaryProps) {
  return (
    <View style={styles.row}>
      <ExpenseTile expense={expense} isDimmed={isDimmed} />
      <View style={styles.content}>
        <View style={styles.nameColumn}>
          <Text
            variant="bodyStrong"
            color={isDimmed ? 'muted' : 'text'}
            numberOfLines={1}
          >
            {expense.name}
          </Text>
          <View style={styles.details}>{details}</View>
        </View>
        <View style={styles.amountColumn}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 61,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  nameColumn: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_NAME_WIDTH, gap: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  amountColumn: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%', gap: 2 },
});
