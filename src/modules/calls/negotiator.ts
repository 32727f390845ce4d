import { Mutex } from 'async-mutex';
import { AppError } from '../../../common/errors';
import { callRequests } from '../../../common/wire/calls';
import type { CallStatus } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import type {
  IceConfiguration,
  MediaSession,
} from '../../services/device/calls';
import type { CallPlan } from './callPlan';
import { hasRelayCandidate } from './sdp';
import type { Signal } from './signalCodec';

interface NegotiatorListener {
  onConnectionChange(isConnected: boolean): void;
  onStatus(status: CallStatus): void;
}

/** The offers and answers of one call, one step at a time. */
export interface Negotiator {
  /** Opens the microphone, and dials or answers. */
  start(): Promise<void>;
  restartIce(): Promise<void>;
  receiveSignal(text: string): Promise<void>;
  setMuted(isMuted: boolean): void;
  close(): void;
}

export function createNegotiator(
  { device, socket }: ClientContext,
  { callId, parties, codec, firstSignal }: CallPlan,
  listener: NegotiatorListener,
): Negotiator {
  // Only one side ever offers, so offers cannot collide.
  const isOfferer = parties.type === 'outside' || parties.direction === 'out';
  const mutex = new Mutex();
  let session: MediaSession | null = null;
  let generation = 0;
  let hasSentSignal = false;
  let isMuted = false;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    session?.close();
    session = null;
  }

  /** The call can end during any `await`. */
  function requireSession(): MediaSession {
    if (isClosed || !session) {
      close();
      throw new AppError('CALL_NOT_FOUND');
    }
    return session;
  }

  async function fetchIceConfiguration(): Promise<IceConfiguration> {
    const iceServers = await socket.request(callRequests.getIceServers, {});
    if (iceServers.length > 0) {
      return { iceServers, iceTransportPolicy: 'relay' };
    }
    if (parties.type === 'app') {
      throw new AppError('CALLING_NOT_CONFIGURED', 'iceServers is empty');
    }
    // The other end is the server itself, which already sees this phone's address.
    return { iceServers, iceTransportPolicy: 'all' };
  }

  function sendFirstSignal(signal: string): Promise<CallStatus> {
    const { direction, lineId, remoteE164, remoteLineId } = parties;
    if (direction === 'in') {
      return socket.request(callRequests.answer, { callId, signal });
    }
    return socket.request(callRequests.start, {
      callId,
      lineId,
      signal,
      to: remoteLineId
        ? { type: 'app', lineId: remoteLineId }
        : { type: 'outside', number: remoteE164 ?? '' },
    });
  }

  async function sendSignal(content: Signal): Promise<void> {
    requireSession();
    const signal = codec.encode(content);
    if (hasSentSignal) {
      listener.onStatus(
        await socket.request(callRequests.signal, { callId, signal }),
      );
      return;
    }
    if (
      parties.type === 'app' &&
      'sdp' in content &&
      !hasRelayCandidate(content.sdp)
    ) {
      throw new AppError('CALL_MEDIA_FAILED', 'sdp has no relay candidate');
    }
    hasSentSignal = true;
    listener.onStatus(await sendFirstSignal(signal));
  }

  async function sendOffer(): Promise<void> {
    const configuration = await fetchIceConfiguration();
    if (parties.type === 'outside') {
      // The server's media engine answers each offer with new DTLS keys.
      requireSession().closeConnection();
    }
    const sdp = await requireSession().createOffer(configuration);
    generation += 1;
    await sendSignal({ kind: 'offer', sdp, generation });
  }

  async function applySignal(signal: Signal): Promise<void> {
    if (signal.kind === 'restartRequest') {
      return isOfferer ? sendOffer() : undefined;
    }
    const signalGeneration = signal.generation ?? generation;
    if (isOfferer) {
      if (signal.kind === 'answer' && signalGeneration === generation) {
        await requireSession().acceptAnswer(signal.sdp);
      }
    } else if (signal.kind === 'offer' && signalGeneration > generation) {
      generation = signalGeneration;
      const configuration = await fetchIceConfiguration();
      const sdp = await requireSession().createAnswer(
        configuration,
        signal.sdp,
      );
      await sendSignal({ kind: 'answer', sdp, generation });
    }
  }

  return {
    start: () =>
      mutex.runExclusive(async () => {
        session = await device.webRtc.openSession(listener.onConnectionChange);
        requireSession().setMuted(isMuted);
        await (firstSignal ? applySignal(firstSignal) : sendOffer());
      }),
    restartIce: () =>
      mutex.runExclusive(async () => {
        if (hasSentSignal) {
          await (isOfferer
            ? sendOffer()
            : sendSignal({ kind: 'restartRequest' }));
        }
      }),
    receiveSignal: text =>
      mutex.runExclusive(async () => {
        if (session) {
          await applySignal(codec.decode(text));
        }
      }),
    setMuted(newIsMuted) {
      isMuted = newIsMuted;
      session?.setMuted(isMuted);
    },
    close,
  };
}
