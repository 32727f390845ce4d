import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../../../common/clock';
import { pushEndpoints } from '../../../../common/wire/push';
import type { WakeUp } from '../../../../common/wire/push';
import type { ServerContext } from '../../context';
import type { Database } from '../../services/database';
import { createCoalescer } from './coalescer';
import type { PushSender } from './gateway';
import { deleteToken, findToken, upsertToken } from './repository';

export type { PushSender };

const COALESCING_INTERVAL_MS = 5 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = SECOND_MS;

export interface PushModule {
  /** Returns at once and never throws. Messages and mail are coalesced; calls are not. */
  wakeAccount(accountId: string, wakeUp: WakeUp): void;
  /** For revoking a device, whose token must not receive the new phone's wake-ups. */
  unregisterToken(accountId: string, transaction?: Database): Promise<void>;
}

export function createPushModule(context: ServerContext): PushModule {
  const { crypto, database, gateways, http, lifecycle, logger } = context;
  const coalescer = createCoalescer(COALESCING_INTERVAL_MS);
  const pendingSends = new Set<Promise<unknown>>();

  async function sendWakeUp(
    sender: PushSender,
    accountId: string,
    wakeUp: WakeUp,
  ): Promise<void> {
    const row = await findToken(database, accountId);
    if (!row) {
      return;
    }
    const token = crypto.decrypt(row.encryptedToken).toString();
    if ((await sender.sendWakeUp(token, wakeUp)) === 'invalidToken') {
      await deleteToken(database, row);
    }
  }

  function wakeAccount(accountId: string, wakeUp: WakeUp): void {
    const { pushSender } = gateways;
    if (!pushSender) {
      return;
    }
    const startSend = (): void => {
      const send = sendWakeUp(pushSender, accountId, wakeUp)
        .catch(error => logger.warn({ err: error }, 'push wake-up failed'))
        .finally(() => pendingSends.delete(send));
      pendingSends.add(send);
    };
    if (wakeUp.kind === 'call') {
      startSend();
    } else {
      coalescer.run(`${wakeUp.kind}:${accountId}`, startSend);
    }
  }

  const unregisterToken: PushModule['unregisterToken'] = (
    accountId,
    transaction = database,
  ) => deleteToken(transaction, { accountId });

  http.route(pushEndpoints.register, async ({ accountId, body }) => {
    const encryptedToken = crypto.encrypt(Buffer.from(body.token));
    await upsertToken(database, { accountId, encryptedToken });
    return {};
  });
  http.route(pushEndpoints.unregister, async ({ accountId }) => {
    await unregisterToken(accountId);
    return {};
  });

  lifecycle.onStop(async () => {
    coalescer.flush();
    await Promise.race([
      Promise.all(pendingSends),
      sleep(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  });

  return { wakeAccount, unregisterToken };
}
