import { randomUUID } from 'node:crypto';
import { MAIL_CHANGED_ITEM } from '../../../../../common/wire/mail';
import type { Transaction } from '../../../services/database';
import type { LiveLine } from '../../lines';
import type { RelayModule } from '../../relay';
import type { SealedItem } from '../../relay/sealedItems';

/** Keeps a flood of blocked mail from growing the queue. Waking announcements are bounded by the storage limit. */
const SILENT_COLLAPSE_ID = '00000000-0000-0000-0000-000000000001';

/** Tells the phone to read the change feed. */
export const buildAnnouncement = (
  isSilent: boolean,
): Omit<SealedItem, 'lineId'> => ({
  eventName: 'mail.new',
  id: randomUUID(),
  item: MAIL_CHANGED_ITEM,
  isSilent,
  collapseId: isSilent ? SILENT_COLLAPSE_ID : undefined,
});

/** Announces once for each line, silently unless one of its mails wakes. */
export async function announceMails(
  relay: RelayModule,
  transaction: Transaction,
  mails: { line: LiveLine; isSilent: boolean }[],
): Promise<void> {
  const wakingMails = mails.filter(mail => !mail.isSilent);
  const mailsByLine = new Map(
    [...mails, ...wakingMails].map(mail => [mail.line.id, mail]),
  );
  await relay.enqueueSealedItems(
    transaction,
    [...mailsByLine.values()].map(({ line, isSilent }) => ({
      ...buildAnnouncement(isSilent),
      line,
    })),
  );
}
