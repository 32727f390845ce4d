import { z } from 'zod';
import { encodeBase64 } from '../../../common/encoding';
import { getErrorCode } from '../../../common/errors';
import { mailFolderSchema } from '../../../common/wire/mail';
import type { Modules } from '../../../src/app/createModules';
import { extractText } from '../../../src/services/html/editorHtml';
import type {
  Mail,
  MailModule,
  MailPage,
} from '../../../src/modules/mail/types';
import { defineCommand } from '../command';
import type { Command } from '../command';

export async function listPersonaMails(
  module: MailModule,
  personaId: string,
): Promise<Mail[]> {
  const mails: Mail[] = [];
  for (const listName of [...mailFolderSchema.options, 'promotions'] as const) {
    let cursor: number | null = null;
    do {
      const page: MailPage = await module.listMails(
        personaId,
        listName,
        cursor,
      );
      mails.push(...page.mails);
      cursor = page.nextCursor;
    } while (cursor !== null);
  }
  return mails.sort((first, second) => first.sequence - second.sequence);
}

async function readContent(
  { mail, media }: Modules,
  mailId: string,
): Promise<object> {
  const { body, html } = await mail.loadContent(mailId);
  const attachments = [];
  for (const attachment of body.attachments) {
    const bytes = await media.readBytes(
      await mail.loadAttachment(mailId, attachment),
    );
    attachments.push({
      filename: attachment.filename,
      base64: encodeBase64(bytes),
    });
  }
  return {
    text: body.html === null ? (body.text ?? '') : extractText(html),
    attachments,
  };
}

export const mailCommands: Record<string, Command> = {
  mail: defineCommand(
    { persona: z.string() },
    async ({ modules }, { persona }) => {
      await modules.personas.getPersona(persona);
      await modules.mail.syncMail().catch((error: unknown) => {
        if (getErrorCode(error) !== 'NO_CONNECTION') {
          throw error;
        }
      });
      const results = [];
      for (const { id, folder, from, subject, body } of await listPersonaMails(
        modules.mail,
        persona,
      )) {
        const content = body
          ? await readContent(modules, id)
          : { text: '', attachments: [] };
        results.push({ id, folder, from: from.address, subject, ...content });
      }
      return results;
    },
  ),

  sendMail: defineCommand(
    {
      persona: z.string(),
      to: z.array(z.string()),
      subject: z.string(),
      html: z.string(),
    },
    async ({ modules: { mail } }, { persona, to, subject, html }) => {
      const draft = await mail.prepareDraft(persona, {
        kind: 'new',
        to: to.join(', '),
        subject,
      });
      await mail.sendDraft({ ...draft, html });
    },
  ),
};
