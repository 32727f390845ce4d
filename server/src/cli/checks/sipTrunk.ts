import type { Response } from 'sip';
import type { Config } from '../../config';
import { loadSipOptions } from '../../modules/calls/trunkSettings';
import { createToken, isSuccess } from '../../services/sip/messages';
import { startSipStack } from '../../services/sip/stack';
import type { SipStack } from '../../services/sip/stack';
import { waitForAnswer } from './timeout';

function sendOptionsRequest({
  options,
  sendRequest,
}: SipStack): Promise<Response> {
  const { credentials, peer } = options;
  const uri = `sip:${peer.address}`;
  const series = {
    callId: createToken(),
    from: {
      uri: `sip:${credentials?.user ?? 'selvary'}@${peer.address}`,
      params: { tag: createToken() },
    },
    to: { uri },
    uri,
    target: peer,
    sequence: 0,
  };
  return new Promise(resolve =>
    sendRequest(series, { method: 'OPTIONS' }, response => {
      if (response.status >= 200) {
        resolve(response);
      }
    }),
  );
}

/** Uses a free port, because a running server holds SIP_PORT. `rport` brings the response back to it. */
export async function probeSipTrunk(config: Config): Promise<string> {
  const transportErrors: unknown[] = [];
  const stack = await startSipStack(
    {
      ...loadSipOptions(config),
      port: 0,
      onError: error => transportErrors.push(error),
    },
    transaction => transaction.respond(503),
  );
  try {
    const response = await waitForAnswer(sendOptionsRequest(stack));
    const detail = `answered OPTIONS with ${response.status}`;
    if (!isSuccess(response)) {
      throw transportErrors[0] ?? new Error(detail);
    }
    return detail;
  } finally {
    await stack.close();
  }
}
