import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { renderScreenLayout } from '@/app/DeferredScreenUpdates';
import { AnalysisScreen } from '@/app/screens/AnalysisScreen';
import { CalendarScreen } from '@/app/screens/CalendarScreen';
import { DashboardScreen } from '@/app/screens/DashboardScreen';
import { ExpensesScreen } from '@/app/screens/ExpensesScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { TabBar } from '@/app/TabBar';
import type { TabParamList } from '@/navigation/routes';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Expenses" component={ExpensesScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Analysis" component={AnalysisScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
