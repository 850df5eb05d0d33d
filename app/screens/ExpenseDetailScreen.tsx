import { PillButton } from '@/components/button/PillButton';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { ExpenseDetail } from '@/features/expenseDetail/ExpenseDetail';
import { useRouteExpense } from '@/features/expenses/useRouteExpense';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

export function ExpenseDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ExpenseDetail'>) {
  const { t } = useTranslation();
  const { expenseId } = route.params;
  const expense = useRouteExpense(expenseId);
  return (
    <Screen>
      <StackHeader>
        <PillButton
          tone="tinted"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditExpense', { expenseId })}
        />
      </StackHeader>
      {expense && <ExpenseDetail key={expenseId} expense={expense} />}
    </Screen>
  );
}
