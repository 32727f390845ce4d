import { startSipUserAgent } from '../../../server/src/services/sip';
import type { IncomingSipCall } from '../../../server/src/services/sip/types';
import { LOOPBACK_HOST } from '../../rig/ports';
import { LOOPBACK_NETWORK, openHandset } from './handset';
import type { Handset } from './handset';
import { EARLY_MEDIA_TONE_HZ } from './types';
import type { CalleeBehaviour } from './types';

const REJECTION_STATUSES: Partial<Record<CalleeBehaviour, number>> = {
  busy: 486,
  notInService: 404,
  fail: 503,
};

export interface CarrierCall extends Pick<
  Handset,
  'getSummary' | 'getRecentSamples' | 'playTone'
> {
  /** Present on a call from a persona. */
  answer?(): void;
  hangUp(): void;
}

/** The carrier's end of the SIP trunk, with an ordinary phone behind every outside number. */
export interface Carrier {
  /** Oldest first, one for each INVITE in either direction. */
  calls: CarrierCall[];
  getBehaviour(): CalleeBehaviour;
  setBehaviour(behaviour: CalleeBehaviour): void;
  /** A null `from` withholds the number. */
  placeCall(parties: { from: string | null; to: string }): Promise<CarrierCall>;
  close(): Promise<void>;
}

export async function startCarrier(ports: {
  carrierPort: number;
  serverPort: number;
}): Promise<Carrier> {
  const calls: CarrierCall[] = [];
  let behaviour: CalleeBehaviour = 'ring';

  async function receiveCall(sipCall: IncomingSipCall): Promise<void> {
    const { from, to, offeredMedia } = sipCall;
    const handset = await openHandset({ direction: 'in', from, to });
    function answer(): void {
      sipCall.answer(handset.localMedia);
      handset.markAnswered();
    }
    function hangUp(): void {
      sipCall.reject(603);
      handset.markEnded();
    }
    sipCall.setListener({
      onRemoteMedia: handset.setRemoteMedia,
      onEnded: handset.markEnded,
    });
    calls.push({ ...handset, answer, hangUp });

    const rejectionStatus = sipCall.isEnded()
      ? 487
      : REJECTION_STATUSES[behaviour];
    if (rejectionStatus) {
      sipCall.reject(rejectionStatus);
      handset.markEnded(rejectionStatus);
    } else if (behaviour === 'answer') {
      answer();
    } else if (behaviour === 'earlyMedia' && offeredMedia) {
      sipCall.ring(handset.localMedia);
      handset.setRemoteMedia(offeredMedia);
      handset.playTone(EARLY_MEDIA_TONE_HZ);
    } else {
      sipCall.ring();
    }
  }

  const userAgent = await startSipUserAgent(
    {
      ...LOOPBACK_NETWORK,
      protocol: 'udp',
      port: ports.carrierPort,
      peer: { address: LOOPBACK_HOST, port: ports.serverPort },
      trustedAddresses: [LOOPBACK_HOST],
      onError: error => process.emitWarning(`voice carrier: ${error}`),
    },
    receiveCall,
  );

  const placeCall: Carrier['placeCall'] = async ({ from, to }) => {
    const handset = await openHandset({ direction: 'out', from, to });
    const sipCall = userAgent.placeCall({
      from: from ?? 'anonymous',
      to,
      localMedia: handset.localMedia,
      onAnswered: handset.markAnswered,
      onRemoteMedia: handset.setRemoteMedia,
      onRejected: handset.markEnded,
      onEnded: handset.markEnded,
    });
    const call = {
      ...handset,
      hangUp(): void {
        sipCall.hangUp();
        handset.markEnded();
      },
    };
    calls.push(call);
    return call;
  };

  return {
    calls,
    getBehaviour: () => behaviour,
    setBehaviour(newBehaviour) {
      behaviour = newBehaviour;
    },
    placeCall,
    close() {
      calls.forEach(call => call.hangUp());
      return userAgent.close();
    },
  };
}
