import { waitUntil } from '../waitUntil';

/** A new persona with an address, on a test phone. */
export async function createMailPersona(backend, phone) {
  const { addresses, mail } = phone.modules;
  const {
    id,
    address: { address },
  } = await phone.createPersona({
    country: null,
    localPart: addresses.suggestLocalPart(),
  });
  const listMails = async listName =>
    (await mail.listMails(id, listName)).mails;
  const waitForMail = listName =>
    waitUntil(async () => (await listMails(listName))[0] ?? false);

  return {
    id,
    address,
    listMails,
    waitForMail,
    /** Delivers over SMTP, and resolves with the first mail of `listName`. */
    async receiveMail(fields = {}, listName = 'inbox') {
      await backend.outside.mail.sendMail({
        to: address,
        subject: 'Bike',
        text: 'Hello',
        ...fields,
      });
      return waitForMail(listName);
    },
    sendMail: async fields =>
      mail.sendDraft({
        ...(await mail.prepareDraft(id, { kind: 'new' })),
        ...fields,
      }),
    /** Resolves with the first failure's code. */
    waitForFailure: mailId =>
      waitUntil(async () => (await mail.findMail(mailId)).failures[0].code),
  };
}
