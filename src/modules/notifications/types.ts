import type { Unsubscribe } from '../../../common/subscription';
import type { WakeUp } from '../../../common/wire/push';
import type { Transaction } from '../../services/database/transaction';
import type { NotificationTarget } from '../../services/device/notifications';

/** The change feed topic for the notification settings. */
export const NOTIFICATIONS_TOPIC = 'notifications';

export type { NotificationTarget };

export interface NotificationRequest {
  /** The local id of the message, mail or call. */
  id: string;
  target: NotificationTarget;
  /** An E.164 number, sender name or mail address; empty for a withheld number. */
  sender: string;
  /** The message's text or the mail's subject. */
  text?: string;
}

/** What a notification may reveal. Everything is off by default. */
export interface NotificationSettings {
  showsPersona: boolean;
  showsSender: boolean;
  showsText: boolean;
}

/**
 * `show…` and `withdraw…` return at once, never throw, and run in the order of their calls.
 * Inside a transaction, pass it: they then run after its commit, and not after a rollback.
 */
export interface NotificationsModule {
  /** Does nothing if the sender is screened out, Do not disturb is on or the target is on screen. */
  showNotification(
    request: NotificationRequest,
    transaction?: Transaction,
  ): void;
  /** For items that were edited, deleted, read or have disappeared. */
  withdrawNotifications(ids: string[], transaction?: Transaction): void;
  /** For a conversation, mailbox or call list that was read or deleted. */
  withdrawTarget(target: NotificationTarget, transaction?: Transaction): void;
  /** Suppresses the target's notifications while the app is in the foreground. See `useVisibleTarget`. */
  registerVisibleTarget(target: NotificationTarget): Unsubscribe;
  /** Reports tapped notifications, including one tapped before the listener was added. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Reports each push wake-up. The socket is already connecting. */
  onWake(listener: (wakeUp: WakeUp) => void): Unsubscribe;
  /** Everything is off while the app lock is enabled. */
  getSettings(): Promise<NotificationSettings>;
  updateSettings(settings: Partial<NotificationSettings>): Promise<void>;
  /** Shows the system's permission prompt, at most once on this phone. */
  requestPermissionOnce(): Promise<void>;
}
