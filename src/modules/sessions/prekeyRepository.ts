import type { PrekeySecrets } from '../../services/crypto/sessions/pqxdh';
import type {
  Prekey,
  PrekeyAlgorithm,
  SignedPrekey,
} from '../../services/crypto/sessions/prekeys';
import type { Handshake } from '../../services/crypto/sessions/state';
import { toSqlBoolean } from '../../services/database/tables';
import type {
  Database,
  Transaction,
} from '../../services/database/transaction';

export interface PrekeyPublication {
  signedPrekeys: {
    signedPrekey: SignedPrekey;
    lastResortKemPrekey: SignedPrekey;
  };
  rotatesAt: number;
}

export async function insertPrekeys(
  database: Database,
  lineId: string,
  { reusable, oneTime }: { reusable: Prekey[]; oneTime: Prekey[] },
): Promise<void> {
  const rows = [...reusable, ...oneTime].map(prekey => ({
    lineId,
    algorithm: prekey.algorithm,
    id: prekey.id,
    isOneTime: toSqlBoolean(oneTime.includes(prekey)),
    secret: prekey.secret,
  }));
  await database.insertInto('prekeys').values(rows).execute();
}

const listPrekeyIds = (handshake: Handshake): number[] =>
  [
    handshake.signedPrekeyId,
    handshake.kemPrekeyId,
    handshake.oneTimePrekeyId,
  ].filter(id => id !== null);

/** Null if any prekey that `handshake` names is missing. */
export async function findPrekeySecrets(
  database: Database,
  lineId: string,
  handshake: Handshake,
): Promise<PrekeySecrets | null> {
  const rows = await database
    .selectFrom('prekeys')
    .select(['algorithm', 'id', 'secret'])
    .where('lineId', '=', lineId)
    .where('id', 'in', listPrekeyIds(handshake))
    .execute();
  const findSecret = (
    algorithm: PrekeyAlgorithm,
    id: number | null,
  ): Uint8Array | null =>
    rows.find(row => row.algorithm === algorithm && row.id === id)?.secret ??
    null;

  const signedPrekey = findSecret('x25519', handshake.signedPrekeyId);
  const kemPrekey = findSecret('ml-kem-768', handshake.kemPrekeyId);
  const oneTimePrekey = findSecret('x25519', handshake.oneTimePrekeyId);
  const lacksOneTimePrekey =
    handshake.oneTimePrekeyId !== null && !oneTimePrekey;
  return signedPrekey && kemPrekey && !lacksOneTimePrekey
    ? { signedPrekey, kemPrekey, oneTimePrekey }
    : null;
}

export async function deleteOneTimePrekeys(
  transaction: Transaction,
  lineId: string,
  handshake: Handshake,
): Promise<void> {
  await transaction
    .deleteFrom('prekeys')
    .where('lineId', '=', lineId)
    .where('id', 'in', listPrekeyIds(handshake))
    .where('isOneTime', '=', 1)
    .execute();
}

export async function countCurrentPrekeys(
  database: Database,
  lineId: string,
): Promise<number> {
  const { prekeyCount } = await database
    .selectFrom('prekeys')
    .select(({ fn }) => fn.countAll<number>().as('prekeyCount'))
    .where('lineId', '=', lineId)
    .where('replacedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return prekeyCount;
}

export async function deleteReplacedPrekeys(
  database: Database,
  replacedBefore: number,
): Promise<void> {
  await database
    .deleteFrom('prekeys')
    .where('replacedAt', '<', replacedBefore)
    .execute();
}

export async function findPublication(
  database: Database,
  lineId: string,
): Promise<PrekeyPublication | null> {
  const row = await database
    .selectFrom('prekeyPublications')
    .select(['signedPrekeys', 'rotatesAt'])
    .where('lineId', '=', lineId)
    .executeTakeFirst();
  return row ? { ...row, signedPrekeys: JSON.parse(row.signedPrekeys) } : null;
}

export async function savePublication(
  transaction: Transaction,
  lineId: string,
  { signedPrekeys, rotatesAt }: PrekeyPublication,
): Promise<void> {
  await transaction
    .replaceInto('prekeyPublications')
    .values({ lineId, signedPrekeys: JSON.stringify(signedPrekeys), rotatesAt })
    .execute();
}

export async function markOtherPrekeysReplaced(
  transaction: Transaction,
  lineId: string,
  currentPrekeyIds: number[],
  replacedAt: number,
): Promise<void> {
  await transaction
    .updateTable('prekeys')
    .set({ replacedAt })
    .where('lineId', '=', lineId)
    .where('replacedAt', 'is', null)
    .where('id', 'not in', currentPrekeyIds)
    .execute();
}
