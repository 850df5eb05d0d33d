import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { renderScreenLayout } from '@/app/DeferredScreenUpdates';
import { AddExpenseScreen } from '@/app/screens/AddExpenseScreen';
import { BackupScreen } from '@/app/screens/BackupScreen';
import { EditExpenseScreen } from '@/app/screens/EditExpenseScreen';
import { ExpenseDetailScreen } from '@/app/screens/ExpenseDetailScreen';
import { GroupsScreen } from '@/app/screens/GroupsScreen';
import { ImportPreviewScreen } from '@/app/screens/ImportPreviewScreen';
import { LicensesScreen } from '@/app/screens/LicensesScreen';
import { RemindersScreen } from '@/app/screens/RemindersScreen';
import { TabNavigator } from '@/app/TabNavigator';
import type { RootStackParamList } from '@/navigation/routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export const RootStack = memo(function RootStack() {
  const reducesMotion = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: reducesMotion ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderScreenLayout}>
        <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Groups" component={GroupsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Group>
      {/* Not `presentation: 'modal'`: on iOS that would cover the sheets and toasts. */}
      <Stack.Group
        screenLayout={renderScreenLayout}
        screenOptions={{
          animation: reducesMotion ? 'none' : 'slide_from_bottom',
          animationDuration: 260,
        }}
      >
        <Stack.Screen name="AddExpense" component={AddExpenseScreen} />
        <Stack.Screen name="EditExpense" component={EditExpenseScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
});
