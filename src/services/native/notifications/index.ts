import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import type { Event, Notification } from 'react-native-notify-kit';
import type {
  LocalNotification,
  NotificationsDevice,
  NotificationTarget,
  Notifier,
} from '../../device/notifications';
import { createBufferedEmitter } from '../../events/createBufferedEmitter';

type Payload = Pick<LocalNotification, 'id' | 'itemId' | 'target'>;

function parsePayload(notification?: Notification): Payload | null {
  const json = notification?.data?.payloadV1;
  return typeof json === 'string' ? (JSON.parse(json) as Payload) : null;
}

/** Also creates the notification's Android channel. */
async function prepareNotification({
  channelName,
  title,
  body,
  ...payload
}: LocalNotification): Promise<Notification> {
  // Channels are by kind, because one for each persona would name it in the system's settings.
  const channelId = payload.target.kind;
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id: payload.id,
    title: escapeAndroidMarkup(title),
    body: escapeAndroidMarkup(body),
    data: { payloadV1: JSON.stringify(payload) },
    android: {
      channelId,
      pressAction: { id: 'default' },
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
    },
    ios: { sound: 'default' },
  };
}

/** The library renders titles and bodies as HTML on Android. */
function escapeAndroidMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

export function createNativeNotificationsDevice(): NotificationsDevice {
  const presses = createBufferedEmitter<NotificationTarget>();
  // The app lock subscribes again at each unlock, which must not replay the launch.
  let isFirstSubscription = true;

  function emitPress(notification?: Notification): void {
    const payload = parsePayload(notification);
    if (payload) {
      presses.emit(payload.target);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  const notifier: Notifier = {
    async display(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule(notification, displayAt) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: displayAt,
          // An inexact alarm needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    listDisplayed: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(
        ({ notification }) => parsePayload(notification) ?? [],
      ),
    cancel: ids => notifee.cancelAllNotifications(ids),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      // iOS reports the press that launched the app as an event; Android may not.
      if (
        isFirstSubscription &&
        Platform.OS === 'android' &&
        !presses.hasBufferedValue()
      ) {
        void notifee
          .getInitialNotification()
          .then(initial => emitPress(initial?.notification));
      }
      isFirstSubscription = false;
      return presses.subscribe(listener);
    },
  };
  return { notifier };
}
