import { requireDialledNumber } from '../../../common/dialling';
import { decodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { listCallerParties } from '../../../common/screening';
import { accountEndpoints } from '../../../common/wire/accounts';
import type { IncomingCall } from '../../../common/wire/calls';
import type { PublicLine } from '../../../common/wire/lines';
import { directoryEndpoints } from '../../../common/wire/prekeys';
import type { ClientContext } from '../../app/clientContext';
import { verifyPublicLine } from '../../services/crypto/lineKeys';
import { runTransaction } from '../../services/database/transaction';
import type { Permissions } from '../../services/device/system';
import { generateId } from '../../services/keys/generateId';
import type { SocketClient } from '../../services/socket/types';
import type { Dependencies } from './dependencies';
import { findLineChange } from './lineChange';
import {
  createSealedCodec,
  openSealedSignal,
  PLAIN_CODEC,
} from './signalCodec';
import type { Signal, SignalCodec } from './signalCodec';
import type { CallParties, LineChange } from './types';

const CONNECT_TIMEOUT_MS = 5000;

/** A call that has passed every check, and has yet to dial or ring. */
export interface CallPlan {
  callId: string;
  parties: CallParties;
  lineChange: LineChange | null;
  codec: SignalCodec;
  /** The caller's offer, on an incoming app call. */
  firstSignal?: Signal;
  remainingRingMs?: number;
}

interface CallPlanner {
  /** Rejects with the first reason not to dial. */
  planOutgoingCall(personaId: string, input: string): Promise<CallPlan>;
  /** Null if the call must not ring. Nothing is sent, so the caller sees no answer. */
  planIncomingCall(incoming: IncomingCall): Promise<CallPlan | null>;
}

export async function requireMicrophone(
  permissions: Permissions,
): Promise<void> {
  // Android cannot request a permission from the background, even one that is granted.
  if (
    (await permissions.check('microphone')) !== 'granted' &&
    (await permissions.request('microphone')) !== 'granted'
  ) {
    throw new AppError('MICROPHONE_DENIED');
  }
}

/** A redial or an answer that resumed the app arrives while the socket is still connecting. */
export async function requireConnection(socket: SocketClient): Promise<void> {
  if (socket.getStatus() === 'connecting') {
    await new Promise<void>(resolve => {
      const stopWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      };
      const timer = setTimeout(stopWaiting, CONNECT_TIMEOUT_MS);
      const unsubscribe = socket.onStatusChange(stopWaiting);
    });
  }
  if (socket.getStatus() !== 'connected') {
    throw new AppError('NO_CONNECTION');
  }
}

export function createCallPlanner(
  { api, database, device, socket }: ClientContext,
  { contacts, credit, lines, personas, sessions }: Dependencies,
): CallPlanner {
  const { sodium } = device;

  const verifyPeer = async (
    lineId: string,
    peer: PublicLine,
  ): Promise<boolean> =>
    verifyPublicLine(sodium, peer) &&
    sessions.pinPeerIdentity(
      lineId,
      peer.id,
      decodeBase64(peer.identityPublicKey),
    );

  return {
    async planOutgoingCall(personaId, input) {
      const { number } = await personas.getPersona(personaId);
      const e164 = requireDialledNumber(input, number?.country ?? 'US');
      if (!number) {
        throw new AppError('PERSONA_HAS_NO_NUMBER');
      }
      if (e164 === number.e164) {
        throw new AppError('OWN_NUMBER');
      }
      await requireConnection(socket);
      const { line: peer } = await api.request(
        directoryEndpoints.lookUpNumber,
        { body: { e164 } },
      );
      if (peer && !(await verifyPeer(number.lineId, peer))) {
        throw new AppError('IDENTITY_MISMATCH');
      }
      await runTransaction(database, transaction =>
        contacts.recordAppUserStatus(transaction, {
          personaId,
          e164,
          isAppUser: peer !== null,
        }),
      );
      const quote = peer ? null : await credit.getQuote('call', e164);
      if (quote?.refusal) {
        // Without a trunk, a top-up or another number would not help.
        const { features } = await api.request(
          accountEndpoints.getServerInfo,
          {},
        );
        throw new AppError(
          features.outsideCalls ? quote.refusal : 'CALLING_NOT_CONFIGURED',
        );
      }
      await requireMicrophone(device.permissions);

      const callId = generateId(sodium);
      const line = await lines.getLine(database, number.lineId);
      const parties: CallParties = {
        personaId,
        lineId: line.id,
        direction: 'out',
        type: peer ? 'app' : 'outside',
        remoteE164: e164,
        remoteLineId: peer?.id ?? null,
      };
      return {
        callId,
        parties,
        lineChange: await findLineChange(database, parties),
        codec: peer
          ? createSealedCodec({ sodium, callId, line }, peer)
          : PLAIN_CODEC,
      };
    },

    async planIncomingCall(incoming) {
      const {
        callId,
        lineId,
        callType: type,
        remote,
        remainingRingMs,
      } = incoming;
      const line = await lines.findLine(database, lineId);
      if (!line) {
        return null;
      }
      const { personaId } = line;
      const verdict = await contacts.screenParties(
        database,
        personaId,
        listCallerParties(remote),
      );
      if (verdict !== 'allow') {
        return null;
      }
      const parties: CallParties = {
        personaId,
        lineId,
        direction: 'in',
        type,
        remoteE164: remote.e164,
        remoteLineId: remote.lineId,
      };
      const lineChange = await findLineChange(database, parties);
      const plan = { callId, parties, lineChange, remainingRingMs };
      if (type === 'outside') {
        return { ...plan, codec: PLAIN_CODEC };
      }
      const sealingContext = { sodium, callId, line };
      const content = openSealedSignal(sealingContext, incoming.signal ?? '');
      if (
        content?.signal.kind !== 'offer' ||
        content.sender.id !== remote.lineId ||
        !(await verifyPeer(lineId, content.sender))
      ) {
        return null;
      }
      return {
        ...plan,
        codec: createSealedCodec(sealingContext, content.sender),
        firstSignal: content.signal,
      };
    },
  };
}
