import { UNREACHABLE_NUMBER } from '../../../../dev/outside/texts/types';
import { MOBILE, OTHER_MOBILE } from '../../../support/textPhoneFixture';
import { waitUntil } from '../../../support/waitUntil';
import {
  backend,
  deliverText,
  listCarrierMessages,
  persona,
  phone,
  photoBytes,
  proxy,
  sendMessage,
  switchPersona,
  waitForMessages,
} from './fixture';

const fetchUsedCount = async () =>
  (await phone.modules.credit.fetchUsage()).textsUsed;

describe('sending', () => {
  test('a reply in the carrier’s format joins the thread', async () => {
    const { conversationId } = await sendMessage('(303) 555-0142', {
      text: 'Hello',
    });
    await waitForMessages([{ status: 'delivered' }]);

    await deliverText('13035550142', 'ça va 😀');

    await waitForMessages([
      { conversation: { transport: 'plain' } },
      { text: 'ça va 😀', sender: MOBILE, conversationId },
    ]);
  });

  test('a lost acknowledgement gives one text and one charge', async () => {
    await sendMessage(MOBILE, { text: 'Hello' });
    await waitForMessages([{ status: 'delivered' }]);
    const usedCount = await fetchUsedCount();
    const { credit } = backend.server.modules;
    const { chargeText } = credit;
    jest.spyOn(credit, 'chargeText').mockImplementationOnce((...parameters) => {
      proxy.dropReplies();
      return chargeText(...parameters);
    });

    await sendMessage(MOBILE, { text: 'Still available?' });
    await waitUntil(() => listCarrierMessages().length === 2);
    proxy.resetConnections();
    await sendMessage(MOBILE, { text: 'Thanks' });

    await waitForMessages(Array(3).fill({ status: 'delivered' }));
    expect(listCarrierMessages().map(message => message.text)).toEqual([
      'Hello',
      'Still available?',
      'Thanks',
    ]);
    expect(await fetchUsedCount()).toBe(usedCount + 2);
  });

  test('an undeliverable text fails with its reason and is given back', async () => {
    const usedCount = await fetchUsedCount();

    await sendMessage(UNREACHABLE_NUMBER, { text: 'Hello' });

    await waitForMessages([
      { status: 'failed', failureCode: 'TEXT_UNDELIVERABLE' },
    ]);
    expect(await fetchUsedCount()).toBe(usedCount);
  });

  test('a photo goes over MM4', async () => {
    const file = await phone.modules.media.importFile(persona.id, {
      bytes: photoBytes,
    });

    await sendMessage(MOBILE, { text: 'The bike', fileId: file.id });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages()).toMatchObject([
      {
        protocol: 'MMS',
        text: 'The bike',
        files: [{ contentType: 'image/jpeg' }],
      },
    ]);
  });

  test('a location goes as coordinates with a map link', async () => {
    await sendMessage(MOBILE, {
      location: { latitude: 51.5, longitude: -0.12 },
    });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages()[0].text).toMatch(
      /^51\.50000, -0\.12000\nhttps:.*mlat=51\.50000/,
    );
  });

  test('a mixed group reaches its app user internally and uncharged', async () => {
    const member = await phone.createPersona({ name: 'Dating' });
    const usedCount = await fetchUsedCount();

    await sendMessage([MOBILE, member.number.e164], { text: 'Hello both' });

    await waitForMessages([{ status: 'delivered' }]);
    await waitForMessages(
      [
        {
          text: 'Hello both',
          conversation: { transport: 'plain', isGroup: true },
        },
      ],
      member,
    );
    expect(listCarrierMessages()).toMatchObject([
      { to: MOBILE, members: [MOBILE, member.number.e164].sort() },
    ]);
    expect(await fetchUsedCount()).toBe(usedCount + 1);
  });

  test('a number without MMS sends a group as separate texts', async () => {
    await switchPersona({ country: 'GB' });

    await sendMessage([MOBILE, OTHER_MOBILE], { text: 'Hello' });

    await waitForMessages([{ status: 'delivered' }]);
    expect(listCarrierMessages().map(message => message.protocol)).toEqual([
      'SMS',
      'SMS',
    ]);
  });
});
