import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/button/IconButton';
import { Touchable } from '@/components/button/Touchable';
import { ColorDot } from '@/components/ColorDot';
import { ExpenseSummary } from '@/components/expense/ExpenseSummary';
import { MoneyText } from '@/components/expense/MoneyText';
import { StatusBadge } from '@/components/expense/StatusBadge';
import { type SwipeAction, SwipeableRow } from '@/components/list/SwipeableRow';
import { Text } from '@/components/Text';
import type { ExpenseListEntry } from '@/features/expenses/listEntries';
import { useSetReminder } from '@/features/reminders/useSetReminder';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGroups } from '@/hooks/useGroups';
import { useTranslation } from '@/hooks/useTranslation';
import type { Expense } from '@/lib/model';
import { formatMoneyWithKrw } from '@/lib/money';
import { joinLabels } from '@/lib/text';
import { useSetting } from '@/store/householdContext';

function ReminderBell({ expense: { id, name, reminderOn } }: { expense: Expense }) {
  const { t } = useTranslation();
  const setReminder = useSetReminder(id);
  return (
    <IconButton
      role="switch"
      aria-checked={reminderOn}
      label={t('expenses.reminderFor', { name })}
      icon={reminderOn ? Bell : BellOff}
      color={reminderOn ? 'accentText' : 'muted'}
      onPress={() => setReminder(!reminderOn)}
    />
  );
}

interface ExpenseRowProps {
  entry: ExpenseListEntry;
  onDelete: (expense: Expense) => void;
}

export const ExpenseRow = memo(function ExpenseRow({ entry, onDelete }: ExpenseRowProps) {
  const { expense, status, date, price } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usdKrwRate = useSetting('usdKrwRate');
  const { formatNearDate } = useDateFormat();
  const category = useGroups().getCategory(expense.categoryId);

  const shownDate = date ?? expense.date;
  const dateText = shownDate && formatNearDate(shownDate, 'monthDay');
  const isDimmed = date === null && (status === 'ended' || status === 'past');
  const label = joinLabels(
    expense.name,
    dateText ?? category.label,
    status !== 'active' && t(`expense.status.${status}`),
    price && formatMoneyWithKrw(price, usdKrwRate),
    dateText && category.label
  );

  const openEditor = () => navigation.navigate('EditExpense', { expenseId: expense.id });
  const openDetail = () =>
    navigation.navigate('ExpenseDetail', { expenseId: expense.id });
  const actions: SwipeAction[] = [
    { label: t('common.edit'), icon: Pencil, tone: 'secondary', onPress: openEditor },
    {
      label: t('common.delete'),
      icon: Trash,
      tone: 'danger',
      onPress: () => onDelete(expense),
    },
  ];

  // The release that ends a swipe is not a tap.
  function handlePress(isSwiped: boolean) {
    if (isSwiped) return;
    if (price) openDetail();
    else openEditor();
  }

  const details = (
    <>
      <ColorDot color={category.color} />
      <Text variant="caption" flexShrink={1}>
        {dateText ?? category.label}
      </Text>
      {price && <StatusBadge status={status} />}
    </>
  );

  return (
    <SwipeableRow itemId={expense.id} actions={actions}>
      {(isSwiped) => (
        <View style={styles.row}>
          <Touchable
            label={label}
            onPress={() => handlePress(isSwiped)}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            style={styles.summary}
          >
            <ExpenseSummary expense={expense} details={details} isDimmed={isDimmed}>
              {price ? (
                <MoneyText money={price} isDimmed={isDimmed} />
              ) : (
                <StatusBadge status={status} />
              )}
            </ExpenseSummary>
          </Touchable>
          <ReminderBell expense={expense} />
        </View>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 2 },
  summary: { flex: 1 },
});
