import { fork } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { SECOND_MS } from '../../../../common/clock';
import { createPendingRequests } from '../pendingRequests';
import type { MediaEngine, MediaNetwork } from './types';

const CHILD_ENTRY_POINT = require.resolve('./childMain');
/** The built server is JavaScript and needs no loader. */
const CHILD_NODE_OPTIONS = CHILD_ENTRY_POINT.endsWith('.ts')
  ? ['--require', 'tsx/cjs']
  : [];
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

type Method = Exclude<keyof MediaEngine, 'close' | 'warmUp'>;

export interface ChildRequest {
  requestId: string;
  method: Method;
  parameters: unknown[];
}

export interface ChildReply {
  requestId: string;
  result?: unknown;
  errorMessage?: string;
}

/**
 * Keeps audio off the server's event loop, and a native crash out of its
 * process. The child starts at `warmUp` or the first request, also after `onCrash`.
 */
export function createChildProcessEngine(
  network: MediaNetwork,
  onCrash: (error: Error) => void,
): MediaEngine {
  const requests = createPendingRequests<ChildReply>(REQUEST_TIMEOUT_MS);
  let child: ChildProcess | undefined;

  function startChild(): ChildProcess {
    const started = fork(CHILD_ENTRY_POINT, [JSON.stringify(network)], {
      cwd: __dirname,
      // The child parses untrusted packets and needs none of the server's secrets.
      env: {},
      execArgv: CHILD_NODE_OPTIONS,
    });
    function handleFailure(error: Error): void {
      if (child === started) {
        child = undefined;
        started.kill();
        requests.rejectAll(error);
        onCrash(error);
      }
    }
    return started
      .on('message', (reply: ChildReply) =>
        requests.resolve(reply.requestId, reply),
      )
      .on('error', handleFailure)
      .on('exit', () => handleFailure(new Error('the media process exited')));
  }

  async function callChild<Result>(
    method: Method,
    parameters: unknown[],
  ): Promise<Result> {
    const reply = await requests.send(requestId => {
      child ??= startChild();
      child.send({ requestId, method, parameters } satisfies ChildRequest);
    });
    if (reply.errorMessage) {
      throw new Error(reply.errorMessage);
    }
    return reply.result as Result;
  }

  return {
    warmUp() {
      child ??= startChild();
    },
    openBridge: (...parameters) => callChild('openBridge', parameters),
    reconnectPhone: (...parameters) => callChild('reconnectPhone', parameters),
    setCarrierMedia: (...parameters) =>
      callChild('setCarrierMedia', parameters),
    sendDigits: (...parameters) => callChild('sendDigits', parameters),
    async closeBridge(bridgeId) {
      if (child) {
        await callChild('closeBridge', [bridgeId]);
      }
    },
    async close() {
      const running = child;
      child = undefined;
      requests.rejectAll(new Error('the media engine is closed'));
      if (running?.kill()) {
        await once(running, 'exit');
      }
    },
  };
}
