import { cleanup, PeerConnection } from 'node-datachannel';
import type { Config } from '../../config';
import { buildIceServers } from '../../modules/calls/iceServers';
import { describeError } from '../output';
import { waitForAnswer } from './timeout';

const DEFAULT_TURN_PORT = 3478;

const isUdpUrl = (url: string): boolean =>
  url.startsWith('turn:') && !url.endsWith('transport=tcp');

/** Gathers a relay candidate with the credentials that a phone would get. */
async function allocateRelay(config: Config, url: string): Promise<void> {
  const [{ username, credential }] = buildIceServers(config, Date.now());
  const { hostname, port } = new URL(url.replace('turn:', 'turn://'));
  const connection = new PeerConnection('check', {
    iceServers: [
      {
        hostname,
        port: Number(port) || DEFAULT_TURN_PORT,
        username,
        password: credential,
        relayType: 'TurnUdp',
      },
    ],
    iceTransportPolicy: 'relay',
  });
  const allocation = new Promise<void>((resolve, reject) => {
    connection.onLocalCandidate(
      candidate => candidate.includes(' typ relay') && resolve(),
    );
    connection.onGatheringStateChange(state => {
      if (state === 'complete') {
        reject(
          new Error(
            'no relay address was allocated; check the host and TURN_SECRET',
          ),
        );
      }
    });
  });
  const channel = connection.createDataChannel('check');
  try {
    await waitForAnswer(allocation);
  } catch (error) {
    throw new Error(`${url}: ${describeError(error)}`);
  } finally {
    channel.close();
    connection.close();
  }
}

export async function probeTurn(config: Config): Promise<string> {
  const udpUrls = config.TURN_URLS?.filter(isUdpUrl) ?? [];
  if (udpUrls.length === 0) {
    throw new Error('TURN_URLS has no UDP URL, and only those can be probed');
  }
  try {
    for (const url of udpUrls) {
      await allocateRelay(config, url);
    }
  } finally {
    // The library's callbacks would keep the process alive.
    cleanup();
  }
  return `allocated a relay address on ${udpUrls.join(', ')}`;
}
