import { useNavigation } from '@react-navigation/native';
import { FloatingButton } from '@/components/button/FloatingButton';
import { useTranslation } from '@/hooks/useTranslation';

export function AddExpenseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      label={t('form.addTitle')}
      onPress={() => navigation.navigate('AddExpense', { mode: 'presets' })}
    />
  );
}
