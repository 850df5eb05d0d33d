import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TAB_NAMES = [
  'Dashboard',
  'Expenses',
  'Calendar',
  'Analysis',
  'Settings',
] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParamList = Record<TabName, undefined>;

export type AddExpenseMode = 'presets' | 'manual';
export type GroupType = 'categories' | 'paymentMethods';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  AddExpense: { mode: AddExpenseMode };
  EditExpense: { expenseId: string; isNewPreset?: boolean };
  ExpenseDetail: { expenseId: string };
  Reminders: undefined;
  Groups: { groupType: GroupType };
  Backup: undefined;
  ImportPreview: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
