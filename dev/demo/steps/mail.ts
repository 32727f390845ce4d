import type { DemoPersona } from '../demoPersona';
import { waitForValue } from '../waitForValue';

interface IncomingMail {
  fromName: string;
  from: string;
  subject: string;
  text: string;
}

/** Delivers over SMTP, and resolves with the mail's id once it is in the Inbox. */
export async function receiveMail(
  { id, address, modules, outsideApi }: DemoPersona,
  mail: IncomingMail,
): Promise<string> {
  await outsideApi.post('/mail', { ...mail, to: address });
  return waitForValue(`a mail from ${mail.from}`, async () => {
    const { mails } = await modules.mail.listMails(id, 'inbox');
    return mails.find(({ subject }) => subject === mail.subject)?.id;
  });
}

export async function receiveNewsletter({
  address,
  outsideApi,
}: DemoPersona): Promise<void> {
  await outsideApi.post('/mail/newsletter', { to: address });
}

export async function sendReply(
  { id, modules: { mail } }: DemoPersona,
  mailId: string,
  html: string,
): Promise<void> {
  await mail.setRead([mailId], true);
  const draft = await mail.prepareDraft(id, { kind: 'reply', mailId });
  await mail.sendDraft({ ...draft, html: html + draft.html });
}
