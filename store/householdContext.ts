import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Expense, Household, Settings } from '@/lib/model';
import type { HouseholdStore } from '@/store/householdStore';

export const HouseholdContext = createContext<HouseholdStore | null>(null);

export function useHouseholdStore(): HouseholdStore {
  const store = use(HouseholdContext);
  if (!store) throw new Error('useHouseholdStore requires a HouseholdContext provider');
  return store;
}

export function useHousehold<Value>(selector: (household: Household) => Value): Value {
  return useStore(useHouseholdStore(), selector);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useHousehold(({ settings }) => settings[key]);
}

export function useExpenses(): Expense[] {
  return useHousehold(({ expenses }) => expenses);
}

export function useHasExpenses(): boolean {
  return useHousehold(({ expenses }) => expenses.length > 0);
}
