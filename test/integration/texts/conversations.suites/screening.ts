import { MOBILE, OTHER_MOBILE } from '../../../support/textPhoneFixture';
import { waitUntil } from '../../../support/waitUntil';
import {
  backend,
  deliverMms,
  deliverText,
  LONG_TEXT,
  persona,
  phone,
  photoBytes,
  waitForMessages,
} from './fixture';

describe('screening', () => {
  const waitForVerdict = expected =>
    waitUntil(async () =>
      expect(
        await backend.server.modules.screening.screenParty({
          personaId: persona.id,
          parties: [{ kind: 'number', value: MOBILE }],
        }),
      ).toBe(expected),
    );

  test('nothing from a blocked sender is stored', async () => {
    await phone.modules.contacts.blockParty(persona.id, MOBILE);
    await waitForVerdict('blocked');
    const { media, relay } = backend.server.modules;
    const spies = [
      jest.spyOn(relay, 'enqueueSealedItem'),
      jest.spyOn(media, 'storeUpload'),
    ];

    await deliverText(MOBILE, 'Hello');
    await deliverText(MOBILE, LONG_TEXT);
    await deliverMms({
      files: [{ contentType: 'image/jpeg', bytes: photoBytes }],
    });

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  test('a stranger’s group text is held silently under contacts-only', async () => {
    await phone.modules.contacts.setSwitches(persona.id, {
      contactsOnly: true,
    });
    await waitForVerdict('held');

    await deliverMms({
      to: [persona.number.e164, OTHER_MOBILE],
      text: 'Hello all',
    });

    await waitForMessages([{ conversation: { isGroup: true, isHeld: true } }]);
    expect(await phone.device.notifier.listDisplayed()).toEqual([]);
  });
});
