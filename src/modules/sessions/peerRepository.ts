import type { Channel } from '../../services/crypto/sessions/sessionCipher';
import {
  parsePeerRecord,
  serialisePeerRecord,
} from '../../services/crypto/sessions/state';
import type { PeerRecord } from '../../services/crypto/sessions/state';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';
import type { OwnLine } from '../../services/inbox/types';

export const toChannel = (line: OwnLine, peerLineId: string): Channel => ({
  lineId: line.id,
  identity: line.keys.identity,
  peerLineId,
});

export async function findPeerRecord(
  database: Database,
  { lineId, peerLineId }: Channel,
): Promise<PeerRecord | null> {
  const row = await database
    .selectFrom('peerRecords')
    .select('record')
    .where('lineId', '=', lineId)
    .where('peerLineId', '=', peerLineId)
    .executeTakeFirst();
  return row ? parsePeerRecord(row.record) : null;
}

/** `transaction` must be the one that read the record, which serialises sends and receives. */
export async function savePeerRecord(
  transaction: Transaction,
  { lineId, peerLineId }: Channel,
  record: PeerRecord,
): Promise<void> {
  await transaction
    .replaceInto('peerRecords')
    .values({ lineId, peerLineId, record: serialisePeerRecord(record) })
    .execute();
}
