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
}

export interface TrayNotifier extends Notifier {
  tray: StoreApi<NotificationTray>;
  listDisplayed(): Promise<LocalNotification[]>;
  /** Acts as a tap by the user. */
  pressNotification(notification: LocalNotification): void;
}

export const createEmptyTray = (): NotificationTray => ({ notifications: [] });

export function createTrayNotifier(
  tray: StoreApi<NotificationTray>,
): TrayNotifier {
  const presses = createBufferedEmitter<NotificationTarget>();
  const listExcept = (ids: string[]): LocalNotification[] =>
    tray.getState().notifications.filter(({ id }) => !ids.includes(id));
  return {
    tray,
    listDisplayed: async () => tray.getState().notifications,
    async display(notification) {
      tray.setState({
        notifications: [notification, ...listExcept([notification.id])],
      });
    },
    async cancel(ids) {
      tray.setState({ notifications: listExcept(ids) });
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
