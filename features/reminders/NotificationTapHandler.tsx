import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { closeAllSheets } from '@/components/sheet/openSheets';
import { resolveTapDestination } from '@/features/reminders/tapDestination';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/hooks/useTranslation';
import type { NotificationTarget } from '@/services/reminders/reminderScheduler';
import { useServices } from '@/services/servicesContext';
import { useHouseholdStore } from '@/store/householdContext';
import { setCalendarDate } from '@/store/viewStore';

/** Must mount after navigation is ready, because it receives the launch tap at once. */
export function NotificationTapHandler() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scheduler } = useServices();
  const store = useHouseholdStore();
  const showToast = useToast();

  const handleTap = useEffectEvent((target: NotificationTarget) => {
    const destination = resolveTapDestination(target, store.getState());
    closeAllSheets();

    if (destination.screen === 'detail') {
      navigation.navigate('ExpenseDetail', { expenseId: destination.expenseId });
    } else if (destination.screen === 'calendar') {
      setCalendarDate(destination.date);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar' }));
    } else {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard' }));
      if (destination.isTargetMissing) showToast(t('expense.missing'), { type: 'info' });
    }
  });

  useEffect(() => scheduler.addTapListener((target) => handleTap(target)), [scheduler]);
  return null;
}
