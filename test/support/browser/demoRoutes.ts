import { SAMPLE_POSITION } from '../../../dev/standIns/samplePosition';
import type {
  HomeTabParamList,
  HubTabParamList,
  PersonaStackParamList,
  RootStackParamList,
} from '../../../src/navigation/types';
import type { BrowserPhone } from './browserPhone';

/** Every screen of an open account. */
export type RouteName = Exclude<
  keyof (HomeTabParamList &
    HubTabParamList &
    PersonaStackParamList &
    RootStackParamList),
  'Home' | 'Hub' | 'Persona'
>;

/** A route of the root stack. */
interface RootRoute {
  name: string;
  params?: object;
}

/** Reads the ids of the persona's latest encrypted conversation, its photo and its latest mail. */
function readDemoIds(phone: BrowserPhone, personaName: string) {
  return phone.evaluate(async ({ client }, name) => {
    const { mail, messages, personas } = client.modules;
    const { id: personaId } = (await personas.listPersonas()).find(
      persona => persona.name === name,
    )!;
    const conversation = (await messages.listConversations(personaId)).find(
      ({ transport }) => transport === 'encrypted',
    )!;
    const page = await messages.listMessages(conversation.id);
    return {
      personaId,
      conversation,
      fileId: page.messages.find(({ kind }) => kind === 'photo')?.fileId,
      mailId: (await mail.listMails(personaId, 'inbox')).mails[0]?.id,
    };
  }, personaName);
}

export async function listDemoRoutes(
  phone: BrowserPhone,
  personaName = 'Selling',
): Promise<Record<RouteName, RootRoute>> {
  const { personaId, conversation, fileId, mailId } = await readDemoIds(
    phone,
    personaName,
  );
  const { id: conversationId, ownLineId, members } = conversation;
  const inHome = (screen: string) => ({ name: 'Home', params: { screen } });
  const inPersona = (screen: string, params?: object) => ({
    name: 'Persona',
    params: { personaId, screen, params },
  });

  return {
    Personas: inHome('Personas'),
    Credit: inHome('Credit'),
    AppSettings: inHome('AppSettings'),
    CreatePersona: { name: 'CreatePersona' },
    TopUp: { name: 'TopUp' },
    Rates: { name: 'Rates' },
    CreditHistory: { name: 'CreditHistory' },
    RecoveryKey: { name: 'RecoveryKey' },
    ReplaceRecoveryKey: { name: 'ReplaceRecoveryKey' },
    Backup: { name: 'Backup' },
    AppLock: { name: 'AppLock' },
    Notifications: { name: 'Notifications' },
    Privacy: { name: 'Privacy' },
    Messages: inPersona('Hub', { screen: 'Messages' }),
    Calls: inPersona('Hub', { screen: 'Calls' }),
    Email: inPersona('Hub', { screen: 'Email' }),
    PersonaSettings: inPersona('Hub', { screen: 'PersonaSettings' }),
    EditPersona: inPersona('EditPersona'),
    NumberPicker: inPersona('NumberPicker'),
    Address: inPersona('Address'),
    NewAddress: inPersona('NewAddress'),
    CardLink: inPersona('CardLink'),
    NewConversation: inPersona('NewConversation'),
    Conversation: inPersona('Conversation', { conversationId }),
    ConversationDetails: inPersona('ConversationDetails', { conversationId }),
    AddMembers: inPersona('AddMembers', { conversationId }),
    SafetyNumber: inPersona('SafetyNumber', { ownLineId, ...members[0] }),
    MediaViewer: inPersona('MediaViewer', { fileId }),
    Location: inPersona('Location', SAMPLE_POSITION),
    Contacts: inPersona('Contacts'),
    ContactForm: inPersona('ContactForm'),
    BlockedList: inPersona('BlockedList'),
    MailReader: inPersona('MailReader', { mailId }),
    MailComposer: inPersona('MailComposer', { source: { kind: 'new' } }),
    Dialpad: inPersona('Dialpad'),
  };
}

/** Waits until nothing is loading and the page has stopped changing. */
export async function waitForRender({ page }: BrowserPhone): Promise<void> {
  await page.evaluate(async () => {
    let previousHtml;
    while (
      previousHtml !== document.body.innerHTML ||
      document.querySelector('[aria-label=Loading]')
    ) {
      previousHtml = document.body.innerHTML;
      await new Promise(resolve => setTimeout(resolve, 100));
      await new Promise(requestAnimationFrame);
    }
  });
}

/** Makes `route` the only mounted screen. */
export async function showRoute(
  phone: BrowserPhone,
  route: RootRoute,
): Promise<void> {
  await phone.evaluate(
    ({ navigationRef }, root) => navigationRef.resetRoot({ routes: [root] }),
    route,
  );
  await waitForRender(phone);
}
