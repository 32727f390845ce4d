import { sql } from 'kysely';
import { AppError } from '../../../common/errors';
import { mailEndpoints } from '../../../common/wire/mail';
import { mailAddressSchema } from '../../../common/wire/mailContent';
import { toSqlBoolean } from '../../services/database/tables';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import { buildOutgoingMail } from './buildOutgoingMail';
import type { MailContext } from './dependencies';
import type { Drafts } from './drafts';
import { convertTextToHtml } from '../../services/html/plainText';
import { loadBody } from './reading';
import { insertBody, insertFileId } from './repositories/bodies';
import { getMail } from './repositories/mails';
import type { MailSync } from './sync';
import { transmitMail } from './transmitMail';
import { MAIL_DRAFTS_TOPIC, MAIL_TOPIC } from './types';
import type { DeliveryFailure, Draft, Mail, MailModule } from './types';

type Sending = Pick<MailModule, 'retryMail' | 'sendDraft' | 'unsubscribe'>;

/** Above every sequence that the server assigns, so unsent mail heads its list. */
const UNSENT_SEQUENCE = sql<number>`(select ${sql.lit(2 ** 52)} + coalesce(max(position), 0) from mails)`;

export function createSending(
  context: MailContext,
  {
    deleteMails,
    prepareDraft,
    scheduleSync,
  }: Drafts & MailSync & Pick<MailModule, 'deleteMails'>,
): Sending {
  const { account, api, changes, clock, database, outbox, personas } = context;

  async function setUnsentStatus(
    transaction: Transaction,
    mailId: string,
    failures: DeliveryFailure[],
  ): Promise<void> {
    await transaction
      .updateTable('mails')
      .set({
        deliveryStatus: failures.length > 0 ? 'failed' : 'sending',
        failures: JSON.stringify(failures),
        isRead: toSqlBoolean(failures.length === 0),
      })
      .where('id', '=', mailId)
      .where('unsentRecipients', 'is not', null)
      .execute();
    changes.publish(MAIL_TOPIC, transaction);
  }

  const enqueueItem = outbox.register<null>('mail', {
    async send({ id }) {
      await transmitMail(context, id);
      scheduleSync();
    },
    markFailed: (transaction, { id }, code) =>
      setUnsentStatus(transaction, id, [{ address: null, code }]),
  });

  async function enqueueMail(
    transaction: Transaction,
    { id, personaId }: Pick<Mail, 'id' | 'personaId'>,
  ): Promise<void> {
    await setUnsentStatus(transaction, id, []);
    await enqueueItem(transaction, {
      id,
      personaId,
      queueKey: `mail:${personaId}`,
      payload: null,
    });
  }

  /** `wasExposed` is true if the server has already read this content. */
  async function queueDraft(
    draft: Draft,
    wasExposed: boolean,
  ): Promise<string> {
    const { personaId } = draft;
    const { address } = await personas.getPersona(personaId);
    if (!address) {
      throw new AppError('PERSONA_HAS_NO_ADDRESS');
    }
    const { features, mailDomain } = await account.getServerInfo();
    const { id, recipients, summary, body } = await buildOutgoingMail(
      context,
      draft,
      address.address,
      mailDomain,
    );
    if (!summary.isEndToEnd && !features.outgoingMail) {
      throw new AppError('MAIL_SENDING_UNAVAILABLE');
    }
    await runTransaction(database, async transaction => {
      await transaction
        .insertInto('mails')
        .values({
          id,
          personaId,
          lineId: address.lineId,
          folder: 'sent',
          isPromotion: 0,
          sequence: UNSENT_SEQUENCE,
          receivedAt: clock.now(),
          isRead: 1,
          summary: JSON.stringify(
            wasExposed ? { ...summary, isEndToEnd: false } : summary,
          ),
          unsentRecipients: JSON.stringify(recipients),
        })
        .execute();
      await insertBody(transaction, id, body, body.text ?? '');
      for (const [index, file] of draft.files.entries()) {
        await insertFileId(
          transaction,
          id,
          body.attachments[index].index,
          file.id,
        );
      }
      await transaction
        .deleteFrom('mailDrafts')
        .where('id', '=', draft.id)
        .execute();
      await enqueueMail(transaction, { id, personaId });
      changes.publish(MAIL_DRAFTS_TOPIC, transaction);
    });
    return id;
  }

  /** Mail that the user does not review must never leave from a newer address, which it would reveal. */
  async function requireSameAddress({
    lineId,
    personaId,
  }: Mail): Promise<void> {
    const { address } = await personas.getPersona(personaId);
    if (address?.lineId !== lineId) {
      throw new AppError('MAIL_SENDER_STOPPED');
    }
  }

  async function resendToFailedRecipients(mail: Mail): Promise<void> {
    await requireSameAddress(mail);
    const draft = await prepareDraft(mail.personaId, {
      kind: 'copy',
      mailId: mail.id,
    });
    if (mail.failures.length < mail.to.length) {
      const to = mail.failures.map(failure => failure.address).join(', ');
      await queueDraft({ ...draft, to, cc: '' }, !mail.isEndToEnd);
    } else {
      await queueDraft(draft, !mail.isEndToEnd);
      await deleteMails([mail.id]);
    }
  }

  return {
    sendDraft: draft => queueDraft(draft, false),
    async retryMail(mailId) {
      const mail = await getMail(database, mailId);
      if (mail.unsentRecipients) {
        await runTransaction(database, transaction =>
          enqueueMail(transaction, mail),
        );
      } else if (mail.deliveryStatus === 'failed') {
        await resendToFailedRecipients(mail);
      }
    },
    async unsubscribe(mailId) {
      const mail = await getMail(database, mailId);
      const { oneClickUrl, mailto } = (await loadBody(context, mailId))
        .unsubscribe;
      if (oneClickUrl) {
        await api.request(mailEndpoints.unsubscribe, {
          body: { url: oneClickUrl },
        });
        return;
      }
      if (!mailto || !mailAddressSchema.safeParse(mailto.address).success) {
        throw new AppError('MAIL_UNSUBSCRIBE_FAILED');
      }
      await requireSameAddress(mail);
      const draft = await prepareDraft(mail.personaId, {
        kind: 'new',
        to: mailto.address,
        subject: mailto.subject,
      });
      await queueDraft(
        { ...draft, html: convertTextToHtml(mailto.text) },
        false,
      );
    },
  };
}
