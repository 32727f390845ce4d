import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../../rig/ports';
import type { Closable } from '../../rig/resources';
import type { RelayedMail } from './types';

export interface StandInRelay extends Closable {
  url: string;
  /** SMTP replies, such as `451 4.3.0 Busy`, by the recipient that gets them. */
  refusals: Map<string, string>;
}

/** Accepts the server's outgoing mail and delivers it nowhere. */
export async function startStandInRelay(
  onMail: (mail: RelayedMail) => Promise<void>,
): Promise<StandInRelay> {
  const refusals = new Map([
    ['unknown@outside.test', '550 5.1.1 No such user'],
    ['full@outside.test', '552 5.2.2 Mailbox full'],
  ]);
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    logger: false,
    onRcptTo({ address }, _session, reply): void {
      const refusal = refusals.get(address);
      reply(
        refusal
          ? Object.assign(new Error(refusal.slice(4)), {
              responseCode: Number(refusal.slice(0, 3)),
            })
          : null,
      );
    },
    onData(stream, { envelope }, reply): void {
      const from = envelope.mailFrom ? envelope.mailFrom.address : '';
      const to = envelope.rcptTo.map(({ address }) => address);
      text(stream)
        .then(raw => onMail({ from, to, raw }))
        .then(() => reply(), reply);
    },
  });
  // A server that is killed mid-transaction resets its connection.
  server.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET' && error.code !== 'EPIPE') {
      throw error;
    }
  });
  const listener = server.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    url: `smtp://${LOOPBACK_HOST}:${port}`,
    refusals,
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
