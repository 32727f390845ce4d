import { PERSONA_COLOURS } from '../../../src/theme/palette';
import { createDemoPersona } from '../demoPersona';
import type { DemoContext, DemoPersona } from '../demoPersona';
import { openConversation } from '../steps/messages';

export function createClubPersona(context: DemoContext): Promise<DemoPersona> {
  return createDemoPersona(context, {
    name: 'Cycling club',
    note: 'Weekend rides',
    colour: PERSONA_COLOURS[2],
    country: 'GB',
    contacts: [
      { name: 'Ride captain', number: context.peerNumbers.captain },
      { name: 'Club mechanic', number: context.peerNumbers.mechanic },
    ],
  });
}

export async function addClubHistory(persona: DemoPersona): Promise<void> {
  const { captain, mechanic } = persona.peerNumbers;
  const group = await openConversation(
    persona,
    [captain, mechanic],
    'Sunday ride',
  );
  await group.sendMessage({ text: 'Who’s riding this week?' });
  await group.receiveMessage('captain', {
    picture: 'summit',
    text: 'Me! Same climb as last time.',
  });
  await group.receiveMessage('mechanic', { text: 'I’ll bring spare tubes.' });
  const plan = await group.sendMessage({ text: 'Great, 8:00 at the bridge.' });
  await group.receiveReaction('captain', plan, '👍');
  await group.markRead();
}
