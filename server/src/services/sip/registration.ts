import { parseUri } from 'sip';
import type { Response } from 'sip';
import { SECOND_MS } from '../../../../common/clock';
import { createToken, isSuccess } from './messages';
import { parseSeconds } from './sessionTimer';
import type { RequestSeries, SipStack } from './stack';

const REQUESTED_EXPIRY_SECONDS = 300;
/** Also reopens a dropped TCP or TLS connection, over which calls may arrive. */
const MAX_REFRESH_DELAY_MS = 60 * SECOND_MS;
const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Keeps `user` registered with the peer until the stack closes. */
export function startRegistration(stack: SipStack, user: string): void {
  const { onError, peer, port, publicAddress } = stack.options;
  const addressOfRecord = `sip:${user}@${peer.address}`;
  const series: RequestSeries = {
    callId: createToken(),
    from: { uri: addressOfRecord, params: { tag: createToken() } },
    to: { uri: addressOfRecord },
    uri: `sip:${peer.address}`,
    target: peer,
    sequence: 0,
  };
  let expirySeconds = REQUESTED_EXPIRY_SECONDS;

  function getGrantedSeconds({ headers }: Response): number {
    const bindings = Array.isArray(headers.contact) ? headers.contact : [];
    const binding = bindings.find(({ uri }) => {
      const parsed = parseUri(uri);
      return parsed?.host === publicAddress && parsed.port === port;
    });
    return (
      parseSeconds(binding?.params?.expires ?? headers.expires) ?? expirySeconds
    );
  }

  function handleResponse(response: Response): void {
    const minSeconds = parseSeconds(response.headers['min-expires']) ?? 0;
    if (isSuccess(response)) {
      const delayMs = (getGrantedSeconds(response) * SECOND_MS) / 2;
      stack.timers.schedule(
        sendRegister,
        Math.min(delayMs, MAX_REFRESH_DELAY_MS),
      );
    } else if (response.status === 423 && minSeconds > expirySeconds) {
      expirySeconds = minSeconds;
      sendRegister();
    } else if (response.status >= 300) {
      const error = new Error('SIP registration failed');
      onError(Object.assign(error, { code: response.status }));
      stack.timers.schedule(sendRegister, RETRY_DELAY_MS);
    }
  }

  function sendRegister(): void {
    const headers = {
      contact: stack.buildContact(user),
      expires: expirySeconds,
    };
    stack.sendRequest(series, { method: 'REGISTER', headers }, handleResponse);
  }

  sendRegister();
}
