import { sql } from 'kysely';
import { MAIL_STORAGE_BYTES } from '../../../common/limits';
import type { Backend } from '../../../dev/rig/startBackend';

/**
 * Delivers a mail titled "Large mail" to `address` and inflates its recorded size
 * until the account has `freeBytes` left. Deleting that mail frees the space.
 * The phone learns of the new size when it next reads the change feed.
 */
export async function fillMailStorage(
  backend: Pick<Backend, 'outside' | 'server'>,
  address: string,
  freeBytes = 0,
) {
  const { context, modules } = backend.server;
  await backend.outside.mail.sendMail({
    to: address,
    subject: 'Large mail',
    text: 'This mail takes up the storage.',
  });
  const { accountId } = (await modules.lines.findByAddress(address))!;
  const { usedBytes } = await modules.mail.getStorage(accountId);
  await sql`
    update mails set
      size_bytes = size_bytes + ${MAIL_STORAGE_BYTES - usedBytes - freeBytes},
      revision = nextval('mail_revisions')
    where sequence = (select max(sequence) from mails where account_id = ${accountId})
  `.execute(context.database);
  await modules.mail.recountStorage(accountId);
}
