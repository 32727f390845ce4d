import { isIP } from 'node:net';
import smpp from 'smpp';
import type { Pdu, PduFields, Session } from 'smpp';
import { SECOND_MS } from '../../../../common/clock';
import type { Config } from '../../config';

const INTERFACE_VERSION = 0x34;
const RESPONSE_TIMEOUT_MS = 30 * SECOND_MS;

// The library decodes each segment alone, which breaks a character that spans
// two. Redefining the message fields without its filter leaves them as bytes.
for (const name of ['deliver_sm', 'submit_sm']) {
  const { id, params } = smpp.commands[name];
  smpp.addCommand(name, {
    id,
    params: { ...params, short_message: { type: smpp.types.buffer } },
  });
}
const { id: payloadId, type: payloadType } = smpp.tlvs.message_payload;
smpp.addTLV('message_payload', { id: payloadId, type: payloadType });

/** Rejects if the session closes first. A request that times out closes the session. */
export type SendRequest = (command: string, fields?: PduFields) => Promise<Pdu>;

export function createRequestSender(session: Session): SendRequest {
  const pendingRejections = new Set<() => void>();
  session.once('close', () => pendingRejections.forEach(reject => reject()));

  return (command, fields) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => session.destroy(), RESPONSE_TIMEOUT_MS);
      function releaseRequest(): void {
        clearTimeout(timer);
        pendingRejections.delete(rejectRequest);
      }
      function rejectRequest(): void {
        releaseRequest();
        reject(new Error(`the session closed before ${command} was answered`));
      }
      pendingRejections.add(rejectRequest);
      const isWritten = session.send(
        new smpp.PDU(command, fields),
        response => {
          releaseRequest();
          resolve(response);
        },
      );
      if (!isWritten) {
        rejectRequest();
      }
    });
}

export function connectSession(url: string): Session {
  const { hostname, port, protocol } = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  return smpp.connect({
    host,
    port: Number(port) || undefined,
    tls: protocol === 'ssmpp:',
    servername: isIP(host) ? undefined : host,
  });
}

export const requestBind = (
  sendRequest: SendRequest,
  config: Config,
): Promise<Pdu> =>
  sendRequest('bind_transceiver', {
    system_id: config.SMPP_SYSTEM_ID,
    password: config.SMPP_PASSWORD,
    system_type: config.SMPP_SYSTEM_TYPE,
    interface_version: INTERFACE_VERSION,
  });
