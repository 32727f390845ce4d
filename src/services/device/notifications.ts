import type { Unsubscribe } from '../../../common/subscription';
import type { WakeUp } from '../../../common/wire/push';

/** The screen that a notification opens. The system stores it, so it holds only random ids. */
export type NotificationTarget =
  | { kind: 'message'; personaId: string; conversationId: string }
  | { kind: 'mail'; personaId: string }
  | { kind: 'call'; personaId: string }
  | { kind: 'expiry'; personaId: string };

export interface LocalNotification {
  id: string;
  /** The message, mail or call that it announces. */
  itemId: string;
  target: NotificationTarget;
  /** The name of the target kind's channel in Android's settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface Notifier {
  /** Replaces a displayed notification that has the same `id`. */
  display(notification: LocalNotification): Promise<void>;
  /** Includes notifications from earlier runs of the app. */
  listDisplayed(): Promise<
    Pick<LocalNotification, 'id' | 'itemId' | 'target'>[]
  >;
  /** Displays it at `displayAt` by the phone's clock. Replaces a scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification, displayAt: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Cancels displayed and scheduled notifications, as does `cancelAll`. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** A press that came before any listener, as on a cold start, goes to the next listener. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** The phone's link to a push network. See docs/notifications.md. */
export interface PushGateway {
  /** Routes wake-ups for `token`, a random id that the server also gets, to this phone. */
  register(token: string): Promise<void>;
  /** A wake-up that launched the app must be kept until a handler is added. */
  onWake(handler: (wakeUp: WakeUp) => void): Unsubscribe;
  unregister(): Promise<void>;
}

export interface NotificationsDevice {
  notifier: Notifier;
  /** Without one, the app receives only while its socket is open. */
  pushGateway?: PushGateway;
}
