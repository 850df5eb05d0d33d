import type {
  NotificationTarget,
  PendingNotification,
  PermissionStatus,
  ReminderScheduler,
  SchedulerOptions,
} from '@/services/reminders/reminderScheduler';

const PLATFORM_LIMITS = {
  ios: { capacity: 60, maxPendingCount: 64 },
  android: { capacity: 200, maxPendingCount: 500 },
};

type TapListener = (target: NotificationTarget) => void;

/** Simulates a phone's notification system. It reads the time from `Date.now`. */
export class FakeScheduler implements ReminderScheduler {
  readonly capacity: number;
  permission: PermissionStatus = 'undetermined';
  /** The status after the permission dialog. Android stays `undetermined` after one refusal. */
  permissionAfterRequest: PermissionStatus = 'granted';
  permissionRequestCount = 0;
  /** The number of upcoming `schedule` and `cancel` calls that reject. */
  failureCount = 0;
  /** The notifications that were shown, oldest first. */
  delivered: PendingNotification[] = [];

  private vibrates = true;
  private launchTap: NotificationTarget | null = null;
  private readonly maxPendingCount: number;
  private readonly pendingById = new Map<string, PendingNotification>();
  private readonly armedIds = new Set<string>();
  private readonly tapListeners = new Set<TapListener>();
  private readonly deliveryListeners = new Set<() => void>();

  constructor(platform: keyof typeof PLATFORM_LIMITS = 'ios') {
    this.capacity = PLATFORM_LIMITS[platform].capacity;
    this.maxPendingCount = PLATFORM_LIMITS[platform].maxPendingCount;
  }

  async configure({ vibrates }: SchedulerOptions) {
    this.vibrates = vibrates;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAfterRequest;
    return this.permission === 'granted' ? 'granted' : 'denied';
  }

  async schedule(...args: Parameters<ReminderScheduler['schedule']>) {
    const [expenseId, fireAt, title, body, { id, paymentDate }] = args;
    this.throwIfFailing();
    if (this.permission !== 'granted' || fireAt <= Date.now()) return null;
    if (!this.pendingById.has(id) && this.pendingById.size >= this.maxPendingCount) {
      throw new Error(
        `Pending count would exceed maxPendingCount ${this.maxPendingCount}`
      );
    }
    this.pendingById.set(id, {
      id,
      expenseId,
      paymentDate,
      fireAt,
      title,
      body,
      vibrates: this.vibrates,
    });
    this.armedIds.add(id);
    return id;
  }

  async cancel(notificationId: string) {
    this.throwIfFailing();
    this.pendingById.delete(notificationId);
  }

  async clearAll() {
    this.pendingById.clear();
    this.delivered = [];
  }

  async listPending() {
    return this.getPending();
  }

  addTapListener(listener: TapListener) {
    this.tapListeners.add(listener);
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  addDeliveryListener(listener: () => void) {
    this.deliveryListeners.add(listener);
    return () => {
      this.deliveryListeners.delete(listener);
    };
  }

  getPending(): PendingNotification[] {
    return [...this.pendingById.values()].sort(
      (first, second) => first.fireAt - second.fireAt
    );
  }

  /** Fires the due alarms. A closed app has no listeners, so none of its code runs. */
  deliverDue(): PendingNotification[] {
    const due = this.getPending().filter(
      ({ id, fireAt }) => fireAt <= Date.now() && this.armedIds.has(id)
    );
    for (const { id } of due) this.pendingById.delete(id);
    if (due.length === 0 || this.permission !== 'granted') return [];

    this.delivered.push(...due);
    for (const listener of this.deliveryListeners) listener();
    return due;
  }

  /** While the app is closed, the tap is kept for its next launch. */
  tapNotification({ expenseId, paymentDate }: NotificationTarget) {
    if (this.tapListeners.size === 0) this.launchTap = { expenseId, paymentDate };
    for (const listener of this.tapListeners) listener({ expenseId, paymentDate });
  }

  /** Simulates an Android force-stop, which drops the alarms and keeps the pending list. */
  dropAlarms() {
    this.armedIds.clear();
  }

  private throwIfFailing() {
    if (this.failureCount === 0) return;
    this.failureCount -= 1;
    throw new Error('Injected scheduler failure');
  }
}
