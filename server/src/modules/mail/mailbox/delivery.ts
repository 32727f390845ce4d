import { sql } from 'kysely';
import type { Insertable } from 'kysely';
import { listMailParties } from '../../../../../common/screening';
import type { ScreeningVerdict } from '../../../../../common/screening';
import type { MailFolder } from '../../../../../common/wire/mail';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { LinesModule, LiveLine } from '../../lines';
import type { RelayModule } from '../../relay';
import type { ScreeningModule } from '../../screening';
import { sumSizes } from '../chunks';
import type { MailsTable, StoredChunk } from '../tables';
import { announceMails, buildAnnouncement } from './announcements';
import { getFolderExpiry, lockAccounts } from './repository';
import {
  evictBlockedMail,
  fitsEveryAccount,
  getFreeBytes,
  recordBounce,
} from './storage';

/** One copy of a mail, for one address. */
export interface NewMail {
  line: LiveLine;
  senderAddress: string;
  isPromotion: boolean;
  chunks: StoredChunk[];
  /** A `deliveryStatus` makes it the Sent copy. */
  fields: Pick<
    Insertable<MailsTable>,
    'id' | 'sealedSummary' | 'sealedSender' | 'deliveryStatus' | 'fingerprint'
  >;
}

/** A blocked sender gets the same outcome as any other would. */
export type DeliveryOutcome = 'stored' | 'full' | 'stopped';

export interface DeliveryDependencies {
  lines: LinesModule;
  relay: RelayModule;
  screening: ScreeningModule;
}

export interface Delivery {
  /** Locks the accounts, then screens, counts, stores and announces. One outcome a mail. */
  deliverMails(
    transaction: Transaction,
    mails: NewMail[],
  ): Promise<DeliveryOutcome[]>;
  /** Tells the phone to read the change feed. */
  announceChange(
    transaction: Transaction,
    change: { lineId: string; isSilent: boolean },
  ): Promise<unknown>;
}

interface FiledMail extends NewMail {
  folder: MailFolder;
  sizeBytes: number;
  isSilent: boolean;
}

function fileMail(mail: NewMail, verdict: ScreeningVerdict): FiledMail {
  const receivedFolder = verdict === 'blocked' ? 'blocked' : 'inbox';
  const folder = mail.fields.deliveryStatus ? 'sent' : receivedFolder;
  return {
    ...mail,
    folder,
    sizeBytes: mail.fields.sealedSummary.length + sumSizes(mail.chunks),
    isSilent: folder !== 'inbox' || verdict !== 'allow' || mail.isPromotion,
  };
}

async function findFingerprints(
  transaction: Transaction,
  mails: NewMail[],
): Promise<Set<string>> {
  const candidates = mails.flatMap(({ fields }) => fields.fingerprint ?? []);
  const { rows } = await sql<{ fingerprint: string }>`
    select fingerprint from mails where fingerprint = any(${candidates})
  `.execute(transaction);
  return new Set(rows.map(row => row.fingerprint));
}

/** Bounds the size of one statement, as inline chunks are repeated for each recipient. */
const MAX_CHUNKS_PER_INSERT = 100;

async function insertMails(
  transaction: Transaction,
  mails: FiledMail[],
  now: number,
): Promise<void> {
  if (mails.length === 0) {
    return;
  }
  const rows = mails.map(({ fields, line, folder, sizeBytes }) => ({
    ...fields,
    accountId: line.accountId,
    lineId: line.id,
    folder,
    sizeBytes,
    receivedAt: new Date(now),
    expiresAt: getFolderExpiry(folder, now),
  }));
  await transaction.insertInto('mails').values(rows).execute();
  const chunkRows = mails.flatMap(({ fields, line, chunks }) =>
    chunks.map(chunk => ({
      ...chunk,
      accountId: line.accountId,
      mailId: fields.id,
    })),
  );
  while (chunkRows.length > 0) {
    await transaction
      .insertInto('mailChunks')
      .values(chunkRows.splice(0, MAX_CHUNKS_PER_INSERT))
      .execute();
  }
}

export function createDelivery(
  { clock }: ServerContext,
  { lines, relay, screening }: DeliveryDependencies,
): Delivery {
  const announceChange: Delivery['announceChange'] = (
    transaction,
    { lineId, isSilent },
  ) =>
    relay.enqueueSealedItem(transaction, {
      ...buildAnnouncement(isSilent),
      lineId,
    });

  /** Resolves to the mails that did not fit. */
  async function storeWithinLimit(
    transaction: Transaction,
    mails: FiledMail[],
  ): Promise<Set<FiledMail>> {
    const fingerprints = await findFingerprints(transaction, mails);
    const freeBytesByAccount = await getFreeBytes(
      transaction,
      mails.map(({ line }) => line.accountId),
    );
    const pendingInserts: FiledMail[] = [];
    const announcements: FiledMail[] = [];
    const bouncedMails = new Set<FiledMail>();

    for (const mail of mails) {
      const { accountId } = mail.line;
      const { fingerprint } = mail.fields;
      if (fingerprint && fingerprints.has(fingerprint)) {
        continue;
      }
      let freeBytes = freeBytesByAccount.get(accountId)! - mail.sizeBytes;
      if (freeBytes < 0) {
        // Blocked mail from earlier in this batch can be evicted too.
        await insertMails(transaction, pendingInserts.splice(0), clock.now());
        // Evicting for blocked mail would let a flood of it add deletion records without end.
        if (
          mail.folder === 'blocked' &&
          (await fitsEveryAccount(transaction, [accountId], mail.sizeBytes))
        ) {
          continue;
        }
        freeBytes += await evictBlockedMail(transaction, accountId, -freeBytes);
      }
      if (freeBytes < 0) {
        bouncedMails.add(mail);
        if (
          mail.folder === 'inbox' &&
          (await recordBounce(transaction, accountId))
        ) {
          announcements.push({ ...mail, isSilent: true });
        }
        continue;
      }
      if (fingerprint) {
        fingerprints.add(fingerprint);
      }
      freeBytesByAccount.set(accountId, freeBytes);
      pendingInserts.push(mail);
      announcements.push(mail);
    }
    await insertMails(transaction, pendingInserts, clock.now());
    await announceMails(relay, transaction, announcements);
    return bouncedMails;
  }

  async function deliverMails(
    transaction: Transaction,
    mails: NewMail[],
  ): Promise<DeliveryOutcome[]> {
    await lockAccounts(
      transaction,
      mails.map(({ line }) => line.accountId),
    );
    const liveLines = await lines.listByIds(
      mails.map(({ line }) => line.id),
      transaction,
    );
    const liveLineIds = new Set(liveLines.map(line => line.id));
    const verdicts = await screening.screenParties(
      mails.map(({ line, senderAddress }) => ({
        personaId: line.personaId,
        parties: listMailParties(senderAddress),
      })),
      transaction,
    );
    const filedMails = mails.map((mail, index) =>
      fileMail(mail, verdicts[index]),
    );
    const bouncedMails = await storeWithinLimit(
      transaction,
      filedMails.filter(({ line }) => liveLineIds.has(line.id)),
    );
    return filedMails.map(mail => {
      if (!liveLineIds.has(mail.line.id)) {
        return 'stopped';
      }
      return bouncedMails.has(mail) ? 'full' : 'stored';
    });
  }

  return { deliverMails, announceChange };
}
