import { AppError } from '../../../common/errors';
import { pushEndpoints } from '../../../common/wire/push';
import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import type { PushGateway } from '../../services/device/notifications';
import { generateId } from '../../services/keys/generateId';

declare module '../../services/database/tables' {
  interface Tables {
    /** At most one row. It belongs to this phone, so it is not for backups. */
    pushRegistration: { token: string };
  }
}

function loadOrGenerateToken({
  database,
  device,
}: ClientContext): Promise<string> {
  return runTransaction(database, async transaction => {
    const row = await transaction
      .selectFrom('pushRegistration')
      .select('token')
      .executeTakeFirst();
    if (row) {
      return row.token;
    }
    const token = generateId(device.sodium);
    await transaction
      .insertInto('pushRegistration')
      .values({ token })
      .execute();
    return token;
  });
}

/** Idempotent. Run at each connection, it also repairs a token that the server has dropped. */
export async function registerPushToken(
  context: ClientContext,
  gateway: PushGateway,
): Promise<void> {
  const token = await loadOrGenerateToken(context);
  await gateway.register(token).catch(() => {
    throw new AppError('NO_CONNECTION', 'PushGateway.register rejected');
  });
  await context.api.request(pushEndpoints.register, { body: { token } });
}
