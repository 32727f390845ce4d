/**
 * The preset's own environment hides the Node builds that the server and the client need.
 * @jest-environment node
 */
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import {
  navigationRef,
  openPersonaScreen,
} from '../../src/navigation/navigationRef';
import {
  keysUnavailableScreens,
  onboardingScreens,
} from '../../src/navigation/routes/onboardingRoutes';
import { populateAccount } from '../support/screens/populateAccount';
import { startTestBackend } from '../support/testBackend';
import { startTestPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
configure({ asyncUtilTimeout: 30_000 });
// An unused query's five-minute garbage collection timer would keep Jest running.
timeoutManager.setTimeoutProvider({
  clearInterval,
  clearTimeout,
  setInterval,
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
});

// Each table maps a route to a text, label or value that it shows once its data has loaded.
const HOME_TABS = {
  Personas: 'Selling',
  Credit: '$4.99',
  AppSettings: 'Not saved',
};
const ROOT_ROUTES = {
  AppLock: 'Lock Selvary',
  Backup: 'Back up history',
  CreatePersona: 'Get a number',
  CreditHistory: /\$5\.00/,
  Home: 'Selling',
  Notifications: 'Show in notifications',
  Privacy: 'No sign-up',
  Rates: 'Australia',
  RecoveryKey: 'Show my key',
  ReplaceRecoveryKey: 'Create a new key',
  TopUp: '$4.99',
};
const HUB_TABS = {
  Messages: 'Bike buyer',
  Calls: 'Missed',
  Email: 'Your listing',
  PersonaSettings: /4242/,
};
const PERSONA_ROUTES = {
  AddMembers: 'Landlord',
  BlockedList: /spam\.example/,
  CardLink: 'Shopping card',
  ContactForm: 'Edit contact',
  Contacts: 'Bike buyer',
  Conversation: 'Hello',
  ConversationDetails: 'Bike buyer',
  Dialpad: 'ABC',
  EditPersona: 'Edit persona',
  Hub: 'Bike buyer',
  Location: /48\.8/,
  MailComposer: 'Subject',
  MailReader: 'Your listing',
  MediaViewer: 'Share',
  NewAddress: /selvary\.test/,
  NewConversation: 'Bike buyer',
  NumberPicker: /^Calls.*[tT]exts/,
  SafetyNumber: /\d{5}/,
};
/** The link on Welcome that opens each route, and the route's text. */
const ONBOARDING_ROUTES = {
  Privacy: ['How Selvary protects you', 'No sign-up'],
  Restore: ['Restore with a recovery key', 'Recovery key'],
  Server: ['Use another server', 'Server address'],
};
const ACCOUNT_STATUSES = {
  absent: 'Start',
  keysUnavailable: 'Erase and start over',
  loading: /Loading/,
  restoring: 'Restoring your account',
  updateRequired: 'Update Selvary to continue',
};

const NativeView = () => <View />;
const views = {
  DatePicker: NativeView,
  MailEditorView: NativeView,
  MailReaderView: NativeView,
  MapView: NativeView,
  VideoView: NativeView,
};
const consoleError = jest.spyOn(console, 'error');
let backend, phone, buyerPhone, account;

beforeAll(async () => {
  backend = await startTestBackend({
    serviceNames: ['numbers', 'billing', 'calls', 'mail'],
  });
  phone = await startTestPhone(backend.serverUrl);
  buyerPhone = await startTestPhone(backend.serverUrl);
  account = await populateAccount(backend, phone, buyerPhone);
});
beforeEach(() => {
  // The real client updates the screens at times that no act() call can cover.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  consoleError.mockClear();
});
afterAll(async () => {
  await phone.close();
  await buyerPhone.close();
  await backend.close();
});

async function renderApp() {
  render(<App client={phone.client} views={views} />);
  await waitUntil(navigationRef.isReady);
}

function renderAppWithStatus(status) {
  const client = Object.create(phone.client, {
    getStatus: { value: () => status },
  });
  render(<App client={client} views={views} />);
}

const listRouteNames = state =>
  state
    ? [
        ...state.routeNames,
        ...state.routes.flatMap(route => listRouteNames(route.state)),
      ]
    : [];

/** A phone does not draw a string outside Text. A browser and the test renderer accept it. */
const listStringsOutsideText = node =>
  node.type === 'Text'
    ? []
    : node.children.flatMap(child =>
        typeof child === 'string' ? child : listStringsOutsideText(child),
      );

async function expectScreenToShow(expectedText) {
  await waitFor(() =>
    expect([
      ...screen.queryAllByText(expectedText),
      ...screen.queryAllByDisplayValue(expectedText),
      ...screen.queryAllByLabelText(expectedText),
    ]).not.toHaveLength(0),
  );
  expect(listStringsOutsideText(screen.root)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
}

test('every route is in one of the tables', async () => {
  await renderApp();
  act(() => openPersonaScreen(account.personaId, 'Hub', undefined));
  await expectScreenToShow(PERSONA_ROUTES.Hub);
  const routeNames = [
    ...listRouteNames(navigationRef.getRootState()),
    ...Object.keys({ ...onboardingScreens, ...keysUnavailableScreens }),
  ];

  expect(new Set(routeNames)).toEqual(
    new Set([
      ...[
        HOME_TABS,
        ROOT_ROUTES,
        HUB_TABS,
        PERSONA_ROUTES,
        ONBOARDING_ROUTES,
      ].flatMap(Object.keys),
      // Rendered by PERSONA_ROUTES and ACCOUNT_STATUSES.
      ...['Persona', 'Welcome', 'KeysUnavailable'],
    ]),
  );
});

test.each(Object.entries({ ...HOME_TABS, ...ROOT_ROUTES }))(
  'renders %s',
  async (route, expectedText) => {
    await renderApp();
    act(() => navigationRef.navigate(route));

    await expectScreenToShow(expectedText);
  },
);

test.each(Object.entries(HUB_TABS))(
  'renders the %s tab of a persona',
  async (tab, expectedText) => {
    await renderApp();
    act(() => openPersonaScreen(account.personaId, 'Hub', { screen: tab }));

    await expectScreenToShow(expectedText);
  },
);

test.each(Object.entries(PERSONA_ROUTES))(
  'renders %s as a persona',
  async (route, expectedText) => {
    await renderApp();
    act(() =>
      openPersonaScreen(account.personaId, route, account.paramsByRoute[route]),
    );

    await expectScreenToShow(expectedText);
  },
);

test.each(Object.entries(ACCOUNT_STATUSES))(
  'renders the account status %s',
  async (status, expectedText) => {
    renderAppWithStatus(status);

    await expectScreenToShow(expectedText);
  },
);

test.each(Object.entries(ONBOARDING_ROUTES))(
  'renders %s without an account',
  async (_route, [linkText, expectedText]) => {
    renderAppWithStatus('absent');
    fireEvent.press(await screen.findByText(linkText));

    await expectScreenToShow(expectedText);
  },
);

test('copies the recovery key as a secret', async () => {
  const writeSecret = jest.spyOn(phone.device.clipboard, 'writeSecret');
  await renderApp();
  act(() => navigationRef.navigate('RecoveryKey'));

  fireEvent.press(await screen.findByText('Show my key'));
  fireEvent.press(await screen.findByText('Copy key'));

  await waitFor(() => expect(writeSecret).toHaveBeenCalledTimes(1));
});

test('renders a ringing call', async () => {
  await renderApp();
  await account.ringSeller();

  await expectScreenToShow('Decline').finally(account.cancelRinging);
});

test('renders the lock screen', async () => {
  await phone.modules.lock.updateSettings(
    { isEnabled: true },
    'Turn on the lock',
  );
  phone.device.biometrics.result = 'failed';
  await phone.restart();
  render(<App client={phone.client} views={views} />);

  await expectScreenToShow('Unlock');
});
