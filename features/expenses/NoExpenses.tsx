import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/button/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

/** In a shorter window, the full illustration pushes a button behind the tab bar. */
const MIN_FULL_SIZE_HEIGHT = 760;

export function NoExpenses() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      isCompact={height < MIN_FULL_SIZE_HEIGHT}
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
