import { AppError } from '../../../common/errors';
import { runTransaction } from '../../services/database/transaction';
import type { Tables } from '../../services/database/tables';
import { generateId } from '../../services/keys/generateId';
import type { MailContext } from './dependencies';
import { buildQuotedFields } from './quoting';
import { loadAttachment, loadBody } from './reading';
import { getMail } from './repositories/mails';
import { MAIL_DRAFTS_TOPIC } from './types';
import type {
  Draft,
  DraftSource,
  MailAttachment,
  MailModule,
  SavedDraft,
} from './types';

export type Drafts = Pick<
  MailModule,
  'deleteDraft' | 'listDrafts' | 'prepareDraft' | 'saveDraft'
>;
type ImportedFiles = Pick<Draft, 'files' | 'omittedFileNames'>;

export function createDrafts(context: MailContext): Drafts {
  const { changes, clock, database, device, media, personas } = context;

  const createEmptyDraft = (personaId: string): Draft => ({
    id: generateId(device.sodium),
    personaId,
    to: '',
    cc: '',
    subject: '',
    html: '',
    files: [],
    inReplyTo: null,
    references: [],
    originalAddress: null,
    omittedFileNames: [],
  });

  async function toSavedDraft({
    content,
    ...row
  }: Tables['mailDrafts']): Promise<SavedDraft> {
    const fileRows = await database
      .selectFrom('mailDraftFiles')
      .select('fileId')
      .where('draftId', '=', row.id)
      .orderBy('position')
      .execute();
    const files = await Promise.all(
      fileRows.map(({ fileId }) => media.getFile(fileId)),
    );
    return { ...JSON.parse(content), ...row, files };
  }

  /** A received file may hold a location too, so it takes the same path as a picked one. */
  async function importAttachments(
    personaId: string,
    mailId: string,
    attachments: MailAttachment[],
  ): Promise<ImportedFiles> {
    const result: ImportedFiles = { files: [], omittedFileNames: [] };
    for (const attachment of attachments) {
      const { filename: name, contentType: mimeType } = attachment;
      const bytes = await media.readBytes(
        await loadAttachment(context, mailId, attachment),
      );
      try {
        result.files.push(
          await media.importFile(personaId, { bytes, name, mimeType }),
        );
      } catch (error) {
        if (!(error instanceof AppError)) {
          throw error;
        }
        result.omittedFileNames.push(name);
      }
    }
    return result;
  }

  /** The draft belongs to the mail's persona, whichever one asked for it. */
  async function prepareQuotingDraft({
    kind,
    mailId,
  }: Extract<DraftSource, { mailId: string }>): Promise<Draft> {
    const mail = await getMail(database, mailId);
    const body = await loadBody(context, mailId);
    const persona = await personas.getPersona(mail.personaId);
    const addresses = persona.formerAddresses.concat(persona.address ?? []);
    const ownAddresses = addresses.map(({ address }) => address);
    const keepsAttachments = kind === 'forward' || kind === 'copy';
    return {
      ...createEmptyDraft(persona.id),
      ...buildQuotedFields(kind, { mail, body, ownAddresses }),
      ...(await importAttachments(
        persona.id,
        mailId,
        keepsAttachments ? body.attachments : [],
      )),
      originalAddress:
        addresses.find(({ lineId }) => lineId === mail.lineId)?.address ?? null,
    };
  }

  return {
    async prepareDraft(personaId, source) {
      switch (source.kind) {
        case 'new':
          return {
            ...createEmptyDraft(personaId),
            to: source.to ?? '',
            subject: source.subject ?? '',
          };
        case 'saved':
          return toSavedDraft(
            await database
              .selectFrom('mailDrafts')
              .selectAll()
              .where('id', '=', source.draftId)
              .executeTakeFirstOrThrow(() => new AppError('NOT_FOUND')),
          );
        default:
          return prepareQuotingDraft(source);
      }
    },
    async listDrafts(personaId) {
      const rows = await database
        .selectFrom('mailDrafts')
        .selectAll()
        .where('personaId', '=', personaId)
        .orderBy('updatedAt', 'desc')
        .execute();
      return Promise.all(rows.map(toSavedDraft));
    },
    saveDraft: ({ id, personaId, files, ...content }) =>
      runTransaction(database, async transaction => {
        const fields = {
          content: JSON.stringify(content),
          updatedAt: clock.now(),
        };
        const fileIds = files.map(file => file.id);
        await transaction
          .insertInto('mailDrafts')
          .values({ id, personaId, ...fields })
          .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
          .execute();
        await transaction
          .deleteFrom('mailDraftFiles')
          .where('draftId', '=', id)
          .where('fileId', 'not in', fileIds)
          .execute();
        for (const [position, fileId] of fileIds.entries()) {
          await transaction
            .insertInto('mailDraftFiles')
            .values({ draftId: id, fileId, position })
            .onConflict(conflict =>
              conflict.columns(['draftId', 'fileId']).doUpdateSet({ position }),
            )
            .execute();
        }
        changes.publish(MAIL_DRAFTS_TOPIC, transaction);
      }),
    async deleteDraft(draftId) {
      await database
        .deleteFrom('mailDrafts')
        .where('id', '=', draftId)
        .execute();
      changes.publish(MAIL_DRAFTS_TOPIC);
    },
  };
}
