import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '@/components/button/FloatingButton';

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
