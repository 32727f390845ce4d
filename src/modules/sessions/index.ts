import { encodeJson } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { directoryEndpoints } from '../../../common/wire/prekeys';
import type { ClientContext } from '../../app/clientContext';
import { catchCryptoError } from '../../services/crypto/bytes';
import { verifyPublicLine } from '../../services/crypto/lineKeys';
import { computeSafetyNumber } from '../../services/crypto/safetyNumber';
import { pinIdentity } from '../../services/crypto/sessions/peerRecord';
import { runTransaction } from '../../services/database/transaction';
import type { LinesModule } from '../lines/types';
import { findPeerRecord, savePeerRecord, toChannel } from './peerRepository';
import { createPrekeyPublisher } from './prekeyPublisher';
import { createReceiver } from './receiver';
import { createResends } from './resends';
import { createTransmitter } from './transmitter';
import type { SessionsModule } from './types';
import './tables';

export function createSessionsModule(
  context: ClientContext,
  { lines }: { lines: LinesModule },
): SessionsModule {
  const { api, database, inbox, socket } = context;
  const { sodium } = context.device;
  const prekeyPublisher = createPrekeyPublisher(context, lines);
  const transmitter = createTransmitter(context, lines);
  const resends = createResends(context, lines, transmitter);
  const receiver = createReceiver(context.device, prekeyPublisher, resends);

  inbox.setPeerHandler(receiver.receiveEnvelope);
  socket.onConnected(prekeyPublisher.refreshAllLines);
  socket.onConnected(transmitter.deleteAbandonedEnvelopes);

  return {
    onContent: receiver.onContent,
    publishPrekeys: prekeyPublisher.publishPrekeys,
    setResendPolicy: resends.setPolicy,
    async lookUpPeer(e164) {
      const { line } = await api.request(directoryEndpoints.lookUpNumber, {
        body: { e164 },
      });
      // Returning null here would present an app user as an outside number.
      if (line && !verifyPublicLine(sodium, line)) {
        throw new AppError(
          'RECIPIENT_UNAVAILABLE',
          'line has an invalid inboxKeySignature',
        );
      }
      return line && { lineId: line.id, e164 };
    },
    sendContent: ({ id, eventName, senderLineId, peers, content }) =>
      transmitter.sendTransmission({
        lineId: senderLineId,
        peerLineIds: peers.map(peer => peer.lineId),
        descriptor: { kind: eventName, contentId: id, resendCount: 0 },
        plaintext: encodeJson(content),
      }),
    async requestResend(transaction, lineId, peer, contentId) {
      const line = await lines.getLine(transaction, lineId);
      await resends.enqueueRequest(
        { transaction, line, peer },
        { contentId, resendCount: 1 },
      );
    },
    pinPeerIdentity: (lineId, peerLineId, identityKey) =>
      runTransaction(database, async transaction => {
        const channel = toChannel(
          await lines.getLine(transaction, lineId),
          peerLineId,
        );
        const storedRecord = await findPeerRecord(transaction, channel);
        const record = catchCryptoError(() =>
          pinIdentity(channel.identity, storedRecord, identityKey),
        );
        if (record && !storedRecord) {
          await savePeerRecord(transaction, channel, record);
        }
        return record !== null;
      }),
    async getSafetyNumber(lineId, peer) {
      const channel = toChannel(
        await lines.getLine(database, lineId),
        peer.lineId,
      );
      const record = await findPeerRecord(database, channel);
      return (
        record &&
        computeSafetyNumber(
          sodium,
          { lineId, identityKey: channel.identity.publicKey },
          { lineId: peer.lineId, identityKey: record.identityKey },
        )
      );
    },
  };
}
