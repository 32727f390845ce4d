import { Mutex } from 'async-mutex';
import type { WakeUp } from '../../../common/wire/push';
import type { ClientContext } from '../../app/clientContext';
import { defineSetting } from '../../services/database/settings';
import { runAfterCommit } from '../../services/database/transaction';
import type { LocalNotification } from '../../services/device/notifications';
import { createBufferedEmitter } from '../../services/events/createBufferedEmitter';
import type { ContactsModule } from '../contacts/types';
import { lockSetting } from '../lock/settings';
import { LOCK_TOPIC } from '../lock/types';
import { PERSONAS_TOPIC } from '../personas/types';
import type { PersonasModule } from '../personas/types';
import { buildContent } from './content';
import { scheduleExpiryReminders } from './expiryReminders';
import { registerPushToken } from './pushRegistration';
import { getTargetKey, listSenderParties } from './targets';
import { NOTIFICATIONS_TOPIC } from './types';
import type {
  NotificationRequest,
  NotificationSettings,
  NotificationsModule,
} from './types';

interface Dependencies {
  contacts: ContactsModule;
  personas: PersonasModule;
}

const HIDDEN_CONTENT: NotificationSettings = {
  showsPersona: false,
  showsSender: false,
  showsText: false,
};

const contentSetting = defineSetting('notifications.content', HIDDEN_CONTENT);

/** A preference and not a setting, because a restored phone has to ask again. */
const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';

export function createNotificationsModule(
  context: ClientContext,
  { contacts, personas }: Dependencies,
): NotificationsModule {
  const { changes, database, device, socket, tasks } = context;
  const { notifier, pushGateway } = device;
  // A withdrawal must never overtake the display that it undoes.
  const mutex = new Mutex();
  const visibleTargets = new Set<{ key: string }>();
  const latestRequests = new Map<string, NotificationRequest>();
  const wakeUps = createBufferedEmitter<WakeUp>();

  const enqueueTask = (task: () => Promise<void>): void =>
    tasks.run(() => mutex.runExclusive(task));

  const isOnScreen = (targetKey: string): boolean =>
    device.appState.isForeground() &&
    [...visibleTargets].some(({ key }) => key === targetKey);

  async function getSettings(): Promise<NotificationSettings> {
    const lockSettings = await lockSetting.read(database);
    return lockSettings.isEnabled
      ? HIDDEN_CONTENT
      : contentSetting.read(database);
  }

  async function scheduleReminders(): Promise<void> {
    await scheduleExpiryReminders(
      context,
      await personas.listPersonas(),
      await getSettings(),
    );
  }

  async function displayNotification({
    id: itemId,
    target,
    sender,
    text,
  }: NotificationRequest): Promise<void> {
    const { kind, personaId } = target;
    const targetKey = getTargetKey(target);
    if (
      isOnScreen(targetKey) ||
      (await device.permissions.check('notifications')) !== 'granted' ||
      (await contacts.screenParties(
        database,
        personaId,
        listSenderParties(kind, sender),
      )) !== 'allow'
    ) {
      return;
    }
    const persona = (await personas.listPersonas()).find(
      ({ id }) => id === personaId,
    );
    if (persona) {
      const senderName = await contacts.getDisplayName(personaId, sender);
      const content = buildContent(
        { kind, personaName: persona.name, senderName, text },
        await getSettings(),
      );
      await notifier.display({ id: targetKey, itemId, target, ...content });
    }
  }

  /** Skips a request that a waiting one would replace, so that a backlog is not announced message by message. */
  function enqueueDisplay(request: NotificationRequest): void {
    const key = `${getTargetKey(request.target)} ${request.sender}`;
    latestRequests.set(key, request);
    enqueueTask(async () => {
      if (latestRequests.get(key) === request) {
        latestRequests.delete(key);
        await displayNotification(request);
      }
    });
  }

  async function cancelMatching(
    isMatch: (
      notification: Pick<LocalNotification, 'itemId' | 'target'>,
    ) => boolean,
  ): Promise<void> {
    const matches = (await notifier.listDisplayed()).filter(isMatch);
    if (matches.length > 0) {
      await notifier.cancel(matches.map(({ id }) => id));
    }
  }

  async function cancelForDeletedPersonas(): Promise<void> {
    const personaIds = (await personas.listPersonas()).map(({ id }) => id);
    await cancelMatching(
      ({ target }) => !personaIds.includes(target.personaId),
    );
  }

  async function applyLockSettings(): Promise<void> {
    if ((await lockSetting.read(database)).isEnabled) {
      await cancelMatching(() => true);
    }
    await scheduleReminders();
  }

  tasks.onStop(
    changes.subscribe(topic => {
      if (topic === PERSONAS_TOPIC) {
        enqueueTask(cancelForDeletedPersonas);
        enqueueTask(scheduleReminders);
      } else if (topic === LOCK_TOPIC) {
        enqueueTask(applyLockSettings);
      }
    }),
  );
  // The permission or the phone's clock may have changed.
  tasks.onStop(device.appState.onChange(() => enqueueTask(scheduleReminders)));

  if (pushGateway) {
    socket.onConnected(() => registerPushToken(context, pushGateway));
    tasks.onStop(
      pushGateway.onWake(wakeUp => {
        socket.connect();
        wakeUps.emit(wakeUp);
      }),
    );
  }

  return {
    showNotification: (request, transaction) =>
      runAfterCommit(transaction, () => enqueueDisplay(request)),
    withdrawNotifications: (ids, transaction) =>
      runAfterCommit(transaction, () =>
        enqueueTask(() => cancelMatching(({ itemId }) => ids.includes(itemId))),
      ),
    withdrawTarget: (target, transaction) =>
      runAfterCommit(transaction, () =>
        enqueueTask(() => notifier.cancel([getTargetKey(target)])),
      ),
    registerVisibleTarget(target) {
      const registration = { key: getTargetKey(target) };
      visibleTargets.add(registration);
      return () => {
        visibleTargets.delete(registration);
      };
    },
    onOpen: listener => notifier.onPress(listener),
    onWake: wakeUps.subscribe,
    getSettings,
    updateSettings: settings =>
      mutex.runExclusive(async () => {
        await contentSetting.write(database, {
          ...(await contentSetting.read(database)),
          ...settings,
        });
        changes.publish(NOTIFICATIONS_TOPIC);
        if (Object.values(settings).includes(false)) {
          await cancelMatching(() => true);
        }
        await scheduleReminders();
      }),
    async requestPermissionOnce() {
      if (!(await device.preferences.getItem(PERMISSION_REQUESTED_KEY))) {
        await device.preferences.setItem(PERMISSION_REQUESTED_KEY, 'true');
        await device.permissions.request('notifications');
        enqueueTask(scheduleReminders);
      }
    },
  };
}
