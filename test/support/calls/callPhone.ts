import { randomBytes, randomUUID } from 'node:crypto';
import sodium from 'sodium-native';
import type { z } from 'zod';
import type { Clock } from '../../../common/clock';
import { decodeJson } from '../../../common/encoding';
import { removePadding } from '../../../common/padding';
import { hashParty } from '../../../common/screening';
import type { ScreeningSwitches } from '../../../common/screening';
import {
  callEvents,
  callRecordSchema,
  callRequests,
} from '../../../common/wire/calls';
import type { CallStatus, IncomingCall } from '../../../common/wire/calls';
import { screeningEndpoints } from '../../../common/wire/screening';
import { buildNewLine } from '../apiAccount';
import { createSocketAccount, openSocket } from '../socketAccount';
import type { RawSocket } from '../socketAccount';
import { createWebRtcPeer } from './webRtcPeer';
import type { CallPeer } from './webRtcPeer';

export type CallPhone = Awaited<ReturnType<typeof createCallPhone>>;

type Destination = z.output<typeof callRequests.start.payload>['to'];

/** An account that speaks the call protocol directly, and answers pings as the app does. */
export async function createCallPhone(server: { url: string; clock: Clock }) {
  const publicKey = Buffer.alloc(sodium.crypto_box_PUBLICKEYBYTES);
  const secretKey = Buffer.alloc(sodium.crypto_box_SECRETKEYBYTES);
  sodium.crypto_box_keypair(publicKey, secretKey);
  const buildLine = () => ({
    ...buildNewLine(),
    inboxPublicKey: publicKey.toString('base64'),
  });
  const account = await createSocketAccount(server, { line: buildLine() });
  const incomingCalls: IncomingCall[] = [];
  const statuses: CallStatus[] = [];
  const signals: z.output<typeof callEvents.signal.payload>[] = [];
  const peersByCall = new Map<string, CallPeer>();
  let connection: RawSocket;
  let answeredPingCount = 0;

  function openSealed(sealed: Uint8Array) {
    const padded = Buffer.alloc(
      sealed.length - 1 - sodium.crypto_box_SEALBYTES,
    );
    sodium.crypto_box_seal_open(
      padded,
      Buffer.from(sealed.subarray(1)),
      publicKey,
      secretKey,
    );
    return Buffer.from(removePadding(padded));
  }

  const listSignals = (callId: string) =>
    signals.filter(event => event.callId === callId).map(event => event.signal);

  const syncCall = (callId: string) =>
    connection.request(callRequests.sync, {
      callId,
      lastSequence: listSignals(callId).length,
    });

  async function connect(url = server.url) {
    connection = await openSocket(url);
    connection.socket
      .on(callEvents.incoming.name, call => incomingCalls.push(call))
      .on(callEvents.status.name, (status: CallStatus) => {
        statuses.push(status);
        if (status.endReason) {
          peersByCall.get(status.callId)?.close();
        }
      })
      .on(callEvents.signal.name, event => {
        if (event.sequence === listSignals(event.callId).length + 1) {
          signals.push(event);
          peersByCall.get(event.callId)?.acceptAnswer(event.signal);
        }
      })
      .on(callEvents.ping.name, async ({ callId }) => {
        await Promise.allSettled([syncCall(callId)]);
        answeredPingCount += 1;
      });
    await connection.authenticate(account);
  }

  const startCall = (
    to: Destination,
    signal: string,
    callId: string = randomUUID(),
  ) =>
    connection.request(callRequests.start, {
      callId,
      lineId: account.lineId,
      to,
      signal,
    });

  /** A new WebRTC connection for `callId`, which takes the server's next answer. */
  async function createPeer(callId: string, givenPeer?: CallPeer) {
    const peer = givenPeer ?? (await createWebRtcPeer());
    peersByCall.get(callId)?.close();
    peersByCall.set(callId, peer);
    return peer;
  }

  const answerCall = (callId: string, signal = 'answer') =>
    connection.request(callRequests.answer, { callId, signal });

  await connect();
  return {
    ...account,
    incomingCalls,
    statuses,
    buildLine,
    openSealed,
    connect,
    listSignals,
    syncCall,
    startCall,
    answerCall,
    createPeer,
    getConnection: () => connection,
    getAnsweredPingCount: () => answeredPingCount,
    getStatus: (callId: string) =>
      statuses.findLast(status => status.callId === callId),
    /** The sealed records that this connection has received. None is acknowledged. */
    listRecords: () =>
      connection.received.map(({ body, recipientLineId }) => ({
        ...callRecordSchema.parse(
          decodeJson(openSealed(Buffer.from(body, 'base64'))),
        ),
        recipientLineId,
      })),
    callLine: ({ lineId }: { lineId: string }, callId?: string) =>
      startCall({ type: 'app', lineId }, 'offer', callId),
    async callNumber(number: string, givenPeer?: CallPeer) {
      const callId: string = randomUUID();
      const peer = await createPeer(callId, givenPeer);
      await startCall({ type: 'outside', number }, peer.offer, callId);
      return { callId, peer };
    },
    async answerOutsideCall(callId: string, givenPeer?: CallPeer) {
      const peer = await createPeer(callId, givenPeer);
      await answerCall(callId, peer.offer);
      return peer;
    },
    endCall: (callId: string) =>
      connection.request(callRequests.end, { callId }),
    sendSignal: (callId: string, signal: string) =>
      connection.request(callRequests.signal, { callId, signal }),
    sendDigits: (callId: string, digits: string) =>
      connection.request(callRequests.sendDigits, { callId, digits }),
    setScreening(
      switches: Partial<ScreeningSwitches>,
      blockedNumbers: string[] = [],
    ) {
      const key = randomBytes(32);
      const add = blockedNumbers.map(value =>
        hashParty(key, { kind: 'number', value }),
      );
      return account.request(screeningEndpoints.update, {
        params: { personaId: account.personaId },
        body: { ...switches, key: key.toString('base64'), blocked: { add } },
      });
    },
    close() {
      connection.close();
      peersByCall.forEach(peer => peer.close());
    },
  };
}
