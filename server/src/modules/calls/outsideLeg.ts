import { randomUUID } from 'node:crypto';
import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';
import type {
  MediaEngine,
  RemoteMedia,
  SocketAddress,
} from '../../services/media/types';
import type { SipCall, SipCallListener } from '../../services/sip/types';
import type { Dispatch } from './liveCall';
import type { OutsideLeg, Side } from './types';

export interface OutsideLegOptions {
  /** The carrier's side of the call. */
  side: Side;
  carrierMedia: RemoteMedia | null;
  dispatch: Dispatch;
  /** Dials or answers, once the bridge has a port. */
  connect(localMedia: SocketAddress, listener: SipCallListener): SipCall;
}

export function createOutsideLeg(
  engine: MediaEngine,
  logger: Logger,
  { side, carrierMedia, dispatch, connect }: OutsideLegOptions,
): OutsideLeg {
  const bridgeId = randomUUID();
  const bridgeMutex = new Mutex();
  let sipCall: SipCall | undefined;
  let isClosed = false;

  /** A failure of the bridge ends the call. */
  const runBridgeTask = <Result>(
    task: () => Promise<Result>,
  ): Promise<Result | null> =>
    bridgeMutex
      .runExclusive(async () => (isClosed ? null : task()))
      .catch(error => {
        logger.warn({ err: error }, 'media bridge failed');
        dispatch({ type: 'failed', reason: 'serverFailure' });
        return null;
      });

  const listener: SipCallListener = {
    onRemoteMedia(media) {
      runBridgeTask(() => engine.setCarrierMedia(bridgeId, media));
      dispatch({ type: 'earlyMedia' });
    },
    onEnded: () => dispatch({ type: 'hungUp', side }),
  };

  async function openBridge(offer: string): Promise<string | null> {
    const bridge = await engine.openBridge(bridgeId, offer, carrierMedia);
    if (isClosed) {
      return null;
    }
    sipCall = connect(bridge.localMedia, listener);
    return bridge.phoneAnswer;
  }

  return {
    answerOffer: offer =>
      runBridgeTask(() =>
        sipCall ? engine.reconnectPhone(bridgeId, offer) : openBridge(offer),
      ),
    async sendDigits(digits) {
      if (sipCall) {
        await runBridgeTask(() => engine.sendDigits(bridgeId, digits));
      }
    },
    close() {
      isClosed = true;
      sipCall?.hangUp();
      return bridgeMutex.runExclusive(() => engine.closeBridge(bridgeId));
    },
  };
}
