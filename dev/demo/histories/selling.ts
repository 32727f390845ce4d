import { PERSONA_COLOURS } from '../../../src/theme/palette';
import { createDemoPersona } from '../demoPersona';
import type { DemoContext, DemoPersona } from '../demoPersona';
import { missCall, receiveVoicemail } from '../steps/calls';
import { receiveMail, receiveNewsletter, sendReply } from '../steps/mail';
import { openConversation, receiveText } from '../steps/messages';

const SOFA_BUYER_NUMBER = '+13035550142';
const COURIER_NUMBER = '+17205550118';
const STRANGER_NUMBER = '+15035550177';
const SPAMMER_NUMBER = '+17025550166';
const DESK_BUYER_ADDRESS = 'desk.buyer@outside.test';

export function createSellingPersona(
  context: DemoContext,
): Promise<DemoPersona> {
  return createDemoPersona(context, {
    name: 'Selling',
    note: 'Marketplace listings',
    colour: PERSONA_COLOURS[0],
    country: 'US',
    contacts: [
      { name: 'Bike buyer', number: context.peerNumbers.buyer },
      { name: 'Sofa buyer', number: SOFA_BUYER_NUMBER },
      { name: 'Courier', number: COURIER_NUMBER },
      { name: 'Desk buyer', email: DESK_BUYER_ADDRESS },
    ],
  });
}

async function addMessages(persona: DemoPersona): Promise<void> {
  await receiveText(persona, 'Market', 'Your verification code is 482913.');
  await (
    await openConversation(persona, [COURIER_NUMBER])
  ).sendMessage({
    text: 'The parcel is at the front desk.',
  });
  await receiveText(persona, STRANGER_NUMBER, 'Is the lamp still for sale?');

  await receiveText(
    persona,
    SOFA_BUYER_NUMBER,
    'Is this the sofa from your listing?',
    'sofa',
  );
  const sofa = await openConversation(persona, [SOFA_BUYER_NUMBER]);
  await sofa.sendMessage({ text: 'That’s the one. $150 if you can collect.' });
  await sofa.markRead();
  await receiveText(persona, SOFA_BUYER_NUMBER, 'I can bring a van on Sunday.');

  const bike = await openConversation(persona, [persona.peerNumbers.buyer]);
  await bike.receiveMessage('buyer', {
    text: 'Hi! Is the road bike still available?',
  });
  await bike.sendMessage({
    picture: 'bicycle',
    text: 'It is. New tyres last month.',
  });
  await bike.receiveMessage('buyer', { text: 'Would you take $220?' });
  const offer = await bike.sendMessage({ text: 'Deal. Saturday at 10?' });
  await bike.receiveReaction('buyer', offer, '👍');
  await bike.markRead();
}

async function addMail(persona: DemoPersona): Promise<void> {
  const { mail } = persona.modules;
  await receiveNewsletter(persona);
  const expiredId = await receiveMail(persona, {
    fromName: 'Marketplace',
    from: 'listings@outside.test',
    subject: 'Your listing has expired',
    text: 'Your listing “Bookshelf” ended after 30 days.',
  });
  await mail.moveMails([expiredId], 'trash');
  const listingId = await receiveMail(persona, {
    fromName: 'Marketplace',
    from: 'listings@outside.test',
    subject: 'Your road bike is listed',
    text: 'Buyers nearby can now see your listing. It stays up for 30 days.',
  });
  await mail.setRead([listingId], true);
  const questionId = await receiveMail(persona, {
    fromName: 'Desk buyer',
    from: DESK_BUYER_ADDRESS,
    subject: 'Oak desk measurements',
    text: 'Hello,\n\nHow wide is the desk, and do the legs come off? I have a small car.\n\nThanks!',
  });
  await sendReply(
    persona,
    questionId,
    '<p>It’s <b>120 cm</b> wide, and the legs unscrew.</p>',
  );
  await receiveMail(persona, {
    fromName: 'Parcel service',
    from: 'tracking@outside.test',
    subject: 'Collection booked for tomorrow',
    text: 'A driver will collect your parcel between 9 and 11.',
  });
}

async function addCalls(persona: DemoPersona): Promise<void> {
  await missCall(persona, null);
  await missCall(persona, STRANGER_NUMBER);
  await missCall(persona, SOFA_BUYER_NUMBER);
  await persona.modules.calls.markCallsSeen(persona.id);
  await receiveVoicemail(persona, COURIER_NUMBER);
}

export async function addSellingHistory(persona: DemoPersona): Promise<void> {
  const { cards, contacts } = persona.modules;
  await contacts.blockParty(persona.id, SPAMMER_NUMBER);
  await cards.saveCard(persona.id, {
    label: 'Postage',
    last4: '4242',
    tokenRef: 'tok_postage',
  });
  await Promise.all([
    addCalls(persona),
    addMessages(persona),
    addMail(persona),
  ]);
}
