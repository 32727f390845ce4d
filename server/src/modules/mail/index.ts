import type { MailStorage } from '../../../../common/wire/mail';
import type { ServerContext } from '../../context';
import { createSystemInternet } from '../../services/internet';
import { EVERY_HOUR } from '../../services/jobs';
import { createPublicFetcher } from '../../services/publicFetch';
import type { SmtpListener } from '../../services/smtp/listener';
import { createRelayClient } from '../../services/smtp/relayClient';
import type { PersonasModule } from '../personas';
import { createDelivery } from './mailbox/delivery';
import type { DeliveryDependencies } from './mailbox/delivery';
import { deleteExpiredMail } from './mailbox/retention';
import { registerMailboxRoutes } from './mailbox/routes';
import { getStorage, recountStorage } from './mailbox/storage';
import { registerRemoteRoutes } from './remoteRoutes';
import { registerSendingRoutes } from './sending/routes';
import { createSendingService } from './sending/service';

export interface MailModule {
  getStorage(accountId: string): Promise<MailStorage>;
  /** Replaces the account's counter with the sum of its mail's sizes. */
  recountStorage(accountId: string): Promise<MailStorage>;
}

interface Dependencies extends DeliveryDependencies {
  personas: PersonasModule;
}

export function createMailModule(
  context: ServerContext,
  dependencies: Dependencies,
): MailModule {
  const { config, database, gateways, jobs, lifecycle } = context;
  const { lines, personas } = dependencies;
  const internet = gateways.internet ?? createSystemInternet();
  const relayClient = createRelayClient(config);
  const delivery = createDelivery(context, dependencies);
  const services = { delivery, internet, lines, relayClient };

  registerMailboxRoutes(context, personas);
  registerSendingRoutes(
    context,
    createSendingService(context, services),
    lines,
  );
  registerRemoteRoutes(context, createPublicFetcher(internet));
  jobs.schedule('deleteExpiredMail', EVERY_HOUR, () =>
    deleteExpiredMail(context, delivery),
  );

  if (config.ROLES.includes('mail') && config.SMTP_PORT !== undefined) {
    let listener: SmtpListener | undefined;
    lifecycle.onStart(async () => {
      // Imported here so that other processes do not load the parsers.
      const { startReceiving } = await import('./receiving');
      listener = await startReceiving(context, services);
    });
    lifecycle.onStop(() => listener?.close());
  }

  return {
    getStorage: accountId => getStorage(database, accountId),
    recountStorage: accountId => recountStorage(database, accountId),
  };
}
