import type { IsoDate } from '@/lib/model';

/** `undetermined` means that the system would still show its permission dialog. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** Identifies what a tap on a notification opens. */
export interface NotificationTarget {
  expenseId: string | null;
  paymentDate: IsoDate | null;
}

export interface PendingNotification extends NotificationTarget {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
  vibrates: boolean;
}

export interface SchedulerOptions {
  vibrates: boolean;
  /** The localized name of the Android channel that `vibrates` selects. */
  channelName: string;
}

type Unsubscribe = () => void;

export interface ReminderScheduler {
  /** The number of notifications that can safely be pending at once. */
  readonly capacity: number;
  /** Applies `options` to all later calls. */
  configure(options: SchedulerOptions): Promise<void>;
  /** Reads the permission without prompting. A blocked channel is `denied`. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /**
   * Replaces any pending notification that has `identity.id`. Returns the notification
   * id, or null if permission is missing or `fireAt` (epoch milliseconds) has passed.
   */
  schedule(
    expenseId: string | null,
    fireAt: number,
    title: string,
    body: string,
    identity: Pick<PendingNotification, 'id' | 'paymentDate'>
  ): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels every pending notification and removes the delivered ones. */
  clearAll(): Promise<void>;
  listPending(): Promise<PendingNotification[]>;
  /** Reports each tap once, including the tap that launched the app. */
  addTapListener(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Reports deliveries while the app is in the foreground. */
  addDeliveryListener(listener: () => void): Unsubscribe;
}
