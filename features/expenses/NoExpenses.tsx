import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTranslation } from '@/hooks/useTranslation';

export function NoExpenses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      isCompact={isShortWindow}
      title={t('expenses.emptyTitle')}
      message={t('expenses.emptyMessage')}
    >
      <Button
        label={t('expenses.addFromPresets')}
        onPress={() => navigation.navigate('AddExpense', { mode: 'presets' })}
      />
      <Button
        tone="secondary"
        label={t('expenses.addManually')}
        onPress={() => navigation.navigate('AddExpense', { mode: 'manual' })}
      />
    </EmptyState>
  );
}
