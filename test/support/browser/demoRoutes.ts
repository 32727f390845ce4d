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
  const toHomeRoute = (screen: string) => ({
    name: 'Home',
    params: { screen },
  });
  const toPersonaRoute = (screen: string, params?: object) => ({
    name: 'Persona',
    params: { personaId, screen, params },
  });

  return {
    Personas: toHomeRoute('Personas'),
    Credit: toHomeRoute('Credit'),
    AppSettings: toHomeRoute('AppSettings'),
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
    Messages: toPersonaRoute('Hub', { screen: 'Messages' }),
    Calls: toPersonaRoute('Hub', { screen: 'Calls' }),
    Email: toPersonaRoute('Hub', { screen: 'Email' }),
    PersonaSettings: toPersonaRoute('Hub', { screen: 'PersonaSettings' }),
    EditPersona: toPersonaRoute('EditPersona'),
    NumberPicker: toPersonaRoute('NumberPicker'),
    NewAddress: toPersonaRoute('NewAddress'),
    CardLink: toPersonaRoute('CardLink'),
    NewConversation: toPersonaRoute('NewConversation'),
    Conversation: toPersonaRoute('Conversation', { conversationId }),
    ConversationDetails: toPersonaRoute('ConversationDetails', {
      conversationId,
    }),
    AddMembers: toPersonaRoute('AddMembers', { conversationId }),
    SafetyNumber: toPersonaRoute('SafetyNumber', { ownLineId, ...members[0] }),
    MediaViewer: toPersonaRoute('MediaViewer', { fileId }),
    Location: toPersonaRoute('Location', SAMPLE_POSITION),
    Contacts: toPersonaRoute('Contacts'),
    ContactForm: toPersonaRoute('ContactForm'),
    BlockedList: toPersonaRoute('BlockedList'),
    MailReader: toPersonaRoute('MailReader', { mailId }),
    MailComposer: toPersonaRoute('MailComposer', { source: { kind: 'new' } }),
    Dialpad: toPersonaRoute('Dialpad'),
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
