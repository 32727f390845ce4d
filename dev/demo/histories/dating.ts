import { DAY_MS } from '../../../common/clock';
import { PERSONA_COLOURS } from '../../../src/theme/palette';
import { SAMPLE_POSITION } from '../../standIns/samplePosition';
import { createDemoPersona } from '../demoPersona';
import type { DemoContext, DemoPersona } from '../demoPersona';
import { receiveMail } from '../steps/mail';
import { openConversation } from '../steps/messages';

export function createDatingPersona(
  context: DemoContext,
): Promise<DemoPersona> {
  return createDemoPersona(context, {
    name: 'Dating',
    note: 'Until I know them better',
    colour: PERSONA_COLOURS[6],
    country: 'FR',
    addressExpiresAt: Date.now() + 30 * DAY_MS,
    contacts: [{ name: 'Coffee date', number: context.peerNumbers.date }],
  });
}

export async function addDatingHistory(persona: DemoPersona): Promise<void> {
  const date = await openConversation(persona, [persona.peerNumbers.date]);
  await date.receiveMessage('date', { gifId: 'waving-hand' });
  const photo = await date.receiveMessage('date', {
    picture: 'coffee',
    text: 'Best coffee in Paris.',
  });
  await persona.modules.messages.setReaction(photo.id, '❤️');
  await date.sendMessage({ text: 'Prove it. Here at 3?' });
  await date.sendMessage({ location: SAMPLE_POSITION });
  await date.markRead();
  await date.receiveMessage('date', { text: 'I’ll be there!' });

  await receiveMail(persona, {
    fromName: 'Dating site',
    from: 'matches@outside.test',
    subject: 'You have a new match',
    text: 'Somebody liked your profile. Say hello!',
  });
}
