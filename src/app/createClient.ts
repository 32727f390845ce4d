import { AppError } from '../../common/errors';
import type { ClientConfig } from '../config/app.config';
import { pendingStepItem } from '../modules/account/pendingStep';
import { registerAccount } from '../modules/account/registerAccount';
import {
  chosenServerItem,
  verifyServerAddress,
} from '../modules/account/serverChoice';
import { ACCOUNT_TOPIC } from '../modules/account/types';
import type { AccountStatus } from '../modules/account/types';
import { recoverAccountKeys } from '../modules/recovery/restore/ownership';
import { createServerClock } from '../services/clock/serverClock';
import type { Device } from '../services/device';
import { createChangeFeed } from '../services/events/changeFeed';
import { createKeyStore } from '../services/keys/keyStore';
import { requireRecoveryKey } from '../services/keys/writtenKey';
import { createAccountLifecycle } from './accountLifecycle';
import type { Client } from './client';
import type { ClientEnvironment } from './clientContext';

export function createClient(
  buildConfig: ClientConfig,
  device: Device,
): Client {
  const { preferences } = device;
  const defaultServerUrl = buildConfig.serverUrl;
  const config = { ...buildConfig };
  const changes = createChangeFeed();
  const clock = createServerClock(device.clock);
  const keyStore = createKeyStore(device.secrets);
  const environment: ClientEnvironment = {
    changes,
    clock,
    config,
    device,
    keyStore,
  };
  const lifecycle = createAccountLifecycle(environment);

  const runInStatus = (
    allowedStatuses: AccountStatus[],
    operation: () => Promise<void>,
  ): Promise<void> =>
    lifecycle.runExclusive(async () => {
      const status = lifecycle.getStatus();
      if (!allowedStatuses.includes(status)) {
        throw new AppError(
          'INVALID_REQUEST',
          `status must be ${allowedStatuses.join(' or ')}; it is ${status}`,
        );
      }
      await operation();
    });

  function setServerUrl(chosenUrl: string | null): void {
    config.serverUrl = chosenUrl ?? defaultServerUrl;
    changes.publish(ACCOUNT_TOPIC);
  }

  const saveServerUrl = (): Promise<void> =>
    chosenServerItem.write(
      preferences,
      config.serverUrl === defaultServerUrl ? null : config.serverUrl,
    );

  async function removeAccount(
    firstStep: 'delete.queueRequest' | 'delete.erasePhone',
  ): Promise<void> {
    await pendingStepItem.write(preferences, firstStep);
    await lifecycle.closeAccount();
    await lifecycle.loadAccount();
  }

  return {
    changes,
    clock,
    config,
    defaultServerUrl,
    device,
    get modules() {
      return lifecycle.getModules();
    },
    restoreMonitor: lifecycle.restoreMonitor,
    getStatus: lifecycle.getStatus,
    onStatusChange: lifecycle.onStatusChange,
    getRemovalNotice: lifecycle.getRemovalNotice,
    close: lifecycle.close,
    load: () =>
      lifecycle.runExclusive(async () => {
        if (lifecycle.getStatus() !== 'ready') {
          setServerUrl(await chosenServerItem.read(preferences));
          await lifecycle.loadAccount();
        }
      }),
    chooseServer: address =>
      runInStatus(['absent', 'keysUnavailable'], async () => {
        setServerUrl(
          address === null ? null : await verifyServerAddress(device, address),
        );
        // A stored account keeps its server until a recovery key is accepted.
        if (lifecycle.getStatus() === 'absent') {
          await saveServerUrl();
        }
      }),
    createAccount: () =>
      runInStatus(['absent'], async () => {
        await saveServerUrl();
        await registerAccount(environment);
        await lifecycle.openNewAccount();
      }),
    restoreAccount: writtenKey =>
      runInStatus(['absent', 'keysUnavailable'], async () => {
        await keyStore.save(
          await recoverAccountKeys(environment, requireRecoveryKey(writtenKey)),
        );
        await saveServerUrl();
        await pendingStepItem.write(preferences, 'restore.eraseOldData');
        await lifecycle.runRestore();
      }),
    deleteAccount: () =>
      runInStatus(['ready'], () => removeAccount('delete.queueRequest')),
    eraseLocalData: () =>
      lifecycle.runExclusive(() => removeAccount('delete.erasePhone')),
  };
}
