import type { StoreApi } from 'zustand/vanilla';
import type {
  LocalNotification,
  NotificationTarget,
  Notifier,
} from '../../src/services/device/notifications';
import { createBufferedEmitter } from '../../src/services/events/createBufferedEmitter';

export interface NotificationTray {
  /** Newest first. */
  notifications: LocalNotification[];
  scheduled: { notification: LocalNotification; displayAt: number }[];
}

export interface TrayNotifier extends Notifier {
  tray: StoreApi<NotificationTray>;
  listDisplayed(): Promise<LocalNotification[]>;
  /** Acts as the system's alarm at the time `now`. */
  displayDueNotifications(now: number): void;
  /** Acts as a tap by the user. */
  pressNotification(notification: LocalNotification): void;
}

export const createEmptyTray = (): NotificationTray => ({
  notifications: [],
  scheduled: [],
});

export function createTrayNotifier(
  tray: StoreApi<NotificationTray>,
): TrayNotifier {
  const presses = createBufferedEmitter<NotificationTarget>();
  const listExcept = (ids: string[]): LocalNotification[] =>
    tray.getState().notifications.filter(({ id }) => !ids.includes(id));
  const listScheduledExcept = (ids: string[]): NotificationTray['scheduled'] =>
    tray
      .getState()
      .scheduled.filter(({ notification }) => !ids.includes(notification.id));

  function displayNotification(notification: LocalNotification): void {
    tray.setState({
      notifications: [notification, ...listExcept([notification.id])],
      scheduled: listScheduledExcept([notification.id]),
    });
  }

  return {
    tray,
    listDisplayed: async () => tray.getState().notifications,
    display: async notification => displayNotification(notification),
    async schedule(notification, displayAt) {
      tray.setState({
        scheduled: [
          ...listScheduledExcept([notification.id]),
          { notification, displayAt },
        ],
      });
    },
    listScheduledIds: async () =>
      tray.getState().scheduled.map(({ notification }) => notification.id),
    displayDueNotifications(now) {
      for (const { notification, displayAt } of tray.getState().scheduled) {
        if (displayAt <= now) {
          displayNotification(notification);
        }
      }
    },
    async cancel(ids) {
      tray.setState({
        notifications: listExcept(ids),
        scheduled: listScheduledExcept(ids),
      });
    },
    async cancelAll() {
      tray.setState(createEmptyTray());
    },
    onPress: presses.subscribe,
    pressNotification({ id, target }) {
      tray.setState({ notifications: listExcept([id]) });
      presses.emit(target);
    },
  };
}
