import { createReminderSync, type ReminderSync } from '@/features/reminders/reminderSync';
import type { Expense } from '@/lib/model';
import { I18N_INSTANCES } from '@/locales/i18n';
import { createHouseholdStore, type HouseholdStore } from '@/store/householdStore';
import { FakeScheduler } from '@/test/fakes/fakeScheduler';
import { MemoryRepository } from '@/test/fakes/memoryRepository';
import { buildHousehold } from '@/test/support/builders';

/** `localTime` has no zone, for example `2027-01-07T09:00`. Requires fake timers. */
export function setLocalTime(localTime: string) {
  jest.setSystemTime(new Date(localTime));
}

/** The store and the reminder sync on a simulated phone, without any screen. */
export class ReminderHarness {
  readonly scheduler: FakeScheduler;
  readonly repository: MemoryRepository;
  store: HouseholdStore;
  sync: ReminderSync;

  constructor(expenses: Expense[], platform: 'ios' | 'android' = 'ios') {
    this.scheduler = new FakeScheduler(platform);
    this.scheduler.permission = 'granted';
    this.repository = new MemoryRepository(buildHousehold(expenses));
  }

  /** Cold-starts the app. */
  async launch() {
    const { repository, scheduler } = this;
    this.store = createHouseholdStore(repository, await repository.loadHousehold());
    this.sync = createReminderSync({
      store: this.store,
      repository,
      scheduler,
      getTranslator: () => I18N_INSTANCES.en.t,
    });
    await this.sync.requestSync();
    return this;
  }

  /** Lets time pass without running app code. */
  advanceTo(localTime: string) {
    setLocalTime(localTime);
    this.scheduler.deliverDue();
  }

  async updateSettings(changes) {
    await this.store.actions.updateSettings(changes);
    await this.sync.requestSync();
  }

  async updateExpense(expenseId: string, changes) {
    await this.store.actions.updateExpense(expenseId, (expense) => ({
      ...expense,
      ...changes,
    }));
    await this.sync.requestSync();
  }
}
