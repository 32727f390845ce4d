import { pickFile } from '../attachments';
import { createCorrespondent, exchangeGreetings } from '../correspondent';
import { createPicture } from '../mediaFixtures';
import { waitUntil } from '../waitUntil';

/** Gives `phone` a persona with one of everything, and returns what the routes need as params. */
export async function populateAccount(backend, phone, buyerPhone) {
  const { calls, cards, contacts, credit, mail, messages } = phone.modules;
  const seller = await createCorrespondent(phone, { localPart: 'selling' });
  const buyer = await createCorrespondent(buyerPhone);
  const personaId = seller.persona.id;

  const contact = await contacts.addContact(personaId, {
    name: 'Bike buyer',
    number: buyer.e164,
    email: '',
  });
  await contacts.addContact(personaId, {
    name: 'Landlord',
    number: '+13055550143',
    email: '',
  });
  await contacts.blockParty(personaId, 'offers@spam.example');
  await cards.saveCard(personaId, {
    label: 'Shopping card',
    last4: '4242',
    tokenRef: 'tok_shopping',
  });

  const [pack] = await phone.device.billing.listPacks();
  await credit.buyPack(pack.id);

  await exchangeGreetings(seller, buyer);
  const [conversation] = await seller.listConversations();
  const photo = await pickFile(seller, { bytes: await createPicture() });
  await messages.sendMessage(conversation.id, { fileId: photo.id });

  async function ringSeller() {
    await buyerPhone.modules.calls.placeCall(buyer.persona.id, seller.e164);
    await waitUntil(() => calls.getCall()?.phase === 'ringing');
  }
  async function cancelRinging() {
    buyerPhone.modules.calls.endCall();
    await waitUntil(() => calls.getCall() === null);
  }
  await ringSeller();
  await cancelRinging();

  await backend.outside.mail.sendMail({
    to: seller.persona.address.address,
    subject: 'Your listing',
    text: 'It is live.',
  });
  const mailId = await waitUntil(
    async () => (await mail.listMails(personaId, 'inbox')).mails[0].id,
  );

  const conversationParams = { conversationId: conversation.id };
  const paramsByRoute = {
    AddMembers: conversationParams,
    ContactForm: { contactId: contact.id },
    Conversation: conversationParams,
    ConversationDetails: conversationParams,
    Location: { latitude: 48.8583, longitude: 2.2944 },
    MailComposer: { source: { kind: 'reply', mailId } },
    MailReader: { mailId },
    MediaViewer: { fileId: photo.id },
    SafetyNumber: {
      ownLineId: seller.lineId,
      lineId: buyer.lineId,
      party: buyer.e164,
    },
  };
  return { cancelRinging, paramsByRoute, personaId, ringSeller };
}
