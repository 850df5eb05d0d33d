import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Preloader } from '@/app/Preloader';
import { IconButton } from '@/components/button/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Dashboard } from '@/features/dashboard/Dashboard';
import { AddExpenseButton } from '@/features/expenses/AddExpenseButton';
import { useAreRemindersBlocked } from '@/features/reminders/useReminderStatus';
import { useTranslation } from '@/hooks/useTranslation';
import { useHasExpenses } from '@/store/householdContext';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasExpenses = useHasExpenses();
  const areRemindersBlocked = useAreRemindersBlocked();
  return (
    <Screen>
      <TabHeader title={t('tabs.Dashboard')}>
        {hasExpenses && (
          <IconButton
            isFilled
            icon={areRemindersBlocked ? BellOff : Bell}
            label={t('reminders.title')}
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </TabHeader>
      <Dashboard />
      <AddExpenseButton />
      <Preloader />
    </Screen>
  );
}
