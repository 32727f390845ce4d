// The production server, with stand-ins for DNS and for the app stores' receipts.
import { systemClock } from '../../common/clock';
import { startBillingStore } from '../../dev/outside/billing';
import { createStandInDns } from '../../dev/outside/mail/dns';
import { loadConfig } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const { context, url } = await createServer(config, {
    ...(await startBillingStore()).gateways,
    clock: systemClock,
    logDestination: process.stdout,
    internet: {
      resolveDns: createStandInDns(config.MAIL_DOMAIN, '').resolveDns,
      openConnection() {
        throw new Error('a server with stand-ins opens no internet connection');
      },
    },
  });
  context.logger.info({ url }, 'server started');
}

runServer().catch(error => {
  process.stderr.write(`${error}\n`);
  process.exit(1);
});
