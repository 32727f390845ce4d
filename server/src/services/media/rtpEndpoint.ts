import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import type { Socket } from 'node:dgram';
import { once } from 'node:events';
import { convertPcmaToPcmu, convertPcmuToPcma, PAYLOAD_TYPES } from './codecs';
import { createDtmfSender } from './dtmf';
import { createRtpRebaser, parseRtp, serialiseRtp } from './rtp';
import type { RtpPacket } from './rtp';
import type { MediaNetwork, RemoteMedia, SocketAddress } from './types';

const MAX_BIND_ATTEMPTS = 100;

/** The RTP side of one SIP call. Its users send and receive PCMU, whatever the far end's codec. */
export interface RtpEndpoint {
  localMedia: SocketAddress;
  setRemoteMedia(media: RemoteMedia): void;
  sendAudio(packet: RtpPacket): void;
  sendDigits(digits: string): void;
  /** Idempotent. */
  close(): void;
}

interface RtpListener {
  onAudio(packet: RtpPacket): void;
  onDtmfEvent?(packet: RtpPacket): void;
}

/** RTP takes even ports; the far end sends RTCP to the odd one above. */
async function bindEvenPort({
  bindAddress,
  portRange,
}: MediaNetwork): Promise<Socket> {
  for (let attempt = 1; ; attempt += 1) {
    const port =
      2 *
      randomInt(
        Math.ceil(portRange.first / 2),
        Math.floor(portRange.last / 2) + 1,
      );
    const socket = createSocket('udp4');
    try {
      await once(socket.bind(port, bindAddress), 'listening');
      return socket;
    } catch (error) {
      socket.close();
      if (attempt === MAX_BIND_ATTEMPTS) {
        throw error;
      }
    }
  }
}

export async function openRtpEndpoint(
  network: MediaNetwork,
  listener: RtpListener,
): Promise<RtpEndpoint> {
  const socket = await bindEvenPort(network);
  const rebasePacket = createRtpRebaser();
  const dtmfSender = createDtmfSender(sendPacket);
  let remote: RemoteMedia | undefined;
  let isClosed = false;

  function sendPacket(packet: RtpPacket): void {
    if (isClosed || !remote?.isReceiving) {
      return;
    }
    const output = rebasePacket(packet);
    if (output.payloadType === PAYLOAD_TYPES.PCMU && remote.codec === 'PCMA') {
      output.payloadType = PAYLOAD_TYPES.PCMA;
      output.payload = convertPcmuToPcma(output.payload);
    }
    socket.send(serialiseRtp(output), remote.port, remote.address);
  }

  function close(): void {
    if (!isClosed) {
      isClosed = true;
      dtmfSender.stop();
      socket.close();
    }
  }

  socket.on('error', close).on('message', (datagram, source) => {
    // Latching onto any sender would let a port scan inject or capture audio.
    const packet = source.address === remote?.address && parseRtp(datagram);
    if (!packet) {
      return;
    }
    if (packet.payloadType === PAYLOAD_TYPES.PCMU) {
      listener.onAudio(packet);
    } else if (packet.payloadType === PAYLOAD_TYPES.PCMA) {
      const payload = convertPcmaToPcmu(packet.payload);
      listener.onAudio({ ...packet, payloadType: PAYLOAD_TYPES.PCMU, payload });
    } else if (packet.payloadType === remote?.dtmfPayloadType) {
      listener.onDtmfEvent?.(packet);
    }
  });

  return {
    localMedia: { address: network.publicAddress, port: socket.address().port },
    setRemoteMedia(media) {
      remote = media;
    },
    sendAudio(packet) {
      if (!dtmfSender.isSending()) {
        sendPacket(packet);
      }
    },
    sendDigits: digits =>
      dtmfSender.enqueueDigits(digits, remote?.dtmfPayloadType ?? null),
    close,
  };
}
