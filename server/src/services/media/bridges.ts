import { openPhoneLeg } from './phoneLeg';
import type { PhoneLeg } from './phoneLeg';
import { openRtpEndpoint } from './rtpEndpoint';
import type { RtpEndpoint } from './rtpEndpoint';
import type { MediaEngine, MediaNetwork } from './types';

interface Bridge {
  carrier: RtpEndpoint;
  phone?: PhoneLeg;
}

/** The default engine, as it runs inside its child process. */
export function createBridges(network: MediaNetwork): MediaEngine {
  const bridges = new Map<string, Bridge>();

  function requireBridge(bridgeId: string): Bridge {
    const bridge = bridges.get(bridgeId);
    if (!bridge) {
      throw new Error('bridgeId names no open bridge');
    }
    return bridge;
  }

  async function reconnectPhone(
    bridgeId: string,
    offer: string,
  ): Promise<string> {
    const bridge = requireBridge(bridgeId);
    const phone = await openPhoneLeg(network, offer, bridge.carrier.sendAudio);
    bridge.phone?.close();
    bridge.phone = phone;
    return phone.answer;
  }

  async function closeBridge(bridgeId: string): Promise<void> {
    const bridge = bridges.get(bridgeId);
    bridges.delete(bridgeId);
    bridge?.carrier.close();
    bridge?.phone?.close();
  }

  return {
    async openBridge(bridgeId, phoneOffer, carrierMedia) {
      const carrier = await openRtpEndpoint(network, {
        onAudio: packet => bridges.get(bridgeId)?.phone?.sendAudio(packet),
      });
      bridges.set(bridgeId, { carrier });
      if (carrierMedia) {
        carrier.setRemoteMedia(carrierMedia);
      }
      const phoneAnswer = await reconnectPhone(bridgeId, phoneOffer);
      return { phoneAnswer, localMedia: carrier.localMedia };
    },
    reconnectPhone,
    setCarrierMedia: async (bridgeId, carrierMedia) =>
      requireBridge(bridgeId).carrier.setRemoteMedia(carrierMedia),
    sendDigits: async (bridgeId, digits) =>
      requireBridge(bridgeId).carrier.sendDigits(digits),
    closeBridge,
    // The library's cleanup() crashes once a closed track has been garbage collected.
    async close() {
      await Promise.all([...bridges.keys()].map(closeBridge));
    },
  };
}
