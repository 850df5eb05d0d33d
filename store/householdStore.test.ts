import { createHouseholdStore } from '@/store/householdStore';
import { MemoryRepository } from '@/test/fakes/memoryRepository';
import { buildExpense, buildHousehold } from '@/test/support/builders';

function createTestStore() {
  const household = buildHousehold([buildExpense({ id: 'netflix' })]);
  const repository = new MemoryRepository(household);
  return { household, repository, store: createHouseholdStore(repository, household) };
}

test('a failed write leaves the state unchanged', async () => {
  const { household, repository, store } = createTestStore();
  repository.failNextWrite();
  await expect(store.actions.deleteExpense('netflix')).rejects.toThrow();
  expect(store.getState()).toBe(household);
});

test('overlapping updates do not overwrite each other', async () => {
  const { repository, store } = createTestStore();
  await Promise.all([
    store.actions.updateSettings({ theme: 'dark' }),
    store.actions.updateSettings({ hapticsOn: false }),
  ]);
  expect((await repository.loadHousehold()).settings).toMatchObject({
    theme: 'dark',
    hapticsOn: false,
  });
});

test('an update queued behind a delete does not recreate the expense', async () => {
  const { store } = createTestStore();
  await Promise.allSettled([
    store.actions.deleteExpense('netflix'),
    store.actions.updateExpense('netflix', (expense) => expense),
  ]);
  expect(store.getState().expenses).toEqual([]);
});
