import { useCallback, useEffect, useState } from 'react';
import { type Repository, UnsupportedSchemaError } from '@/database/repository';
import { logError } from '@/lib/logError';
import { createHouseholdStore, type HouseholdStore } from '@/store/householdStore';

export type LoadFailure = 'openFailed' | 'newerData';

export function useStoreLoader(repository: Repository) {
  const [store, setStore] = useState<HouseholdStore | null>(null);
  const [failure, setFailure] = useState<LoadFailure | null>(null);

  const loadStore = useCallback(async () => {
    try {
      const household = await repository.loadHousehold();
      // Overlapping retries must not replace a store that is already in use.
      setStore((current) => current ?? createHouseholdStore(repository, household));
      setFailure(null);
    } catch (error) {
      logError('Database open', error);
      setFailure(error instanceof UnsupportedSchemaError ? 'newerData' : 'openFailed');
    }
  }, [repository]);

  useEffect(() => {
    loadStore();
  }, [loadStore]);

  return { store, failure, loadStore };
}
