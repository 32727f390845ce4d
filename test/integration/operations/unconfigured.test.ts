import { OUTSIDE_NUMBER } from '../../support/calls/callFixture';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();

describe('on a server with no carrier, the app gives the reason for', () => {
  test('an outside call', async () => {
    const { phone, persona } = await fixture.startCorrespondent();

    await expect(
      phone.modules.calls.placeCall(persona.id, OUTSIDE_NUMBER),
    ).rejects.toMatchObject({ code: 'CALLING_NOT_CONFIGURED' });
  });

  test('an app call', async () => {
    const [caller, callee] = await fixture.startPair();

    const { calls } = caller.phone.modules;
    await calls.placeCall(caller.persona.id, callee.e164);

    expect(await waitUntil(() => calls.getCall().failure ?? false)).toBe(
      'CALLING_NOT_CONFIGURED',
    );
  });

  test('an outside mail', async () => {
    const { phone } = await fixture.startCorrespondent();
    const sender = await createMailPersona(fixture.server, phone);

    await expect(
      sender.sendMail({ to: 'buyer@outside.test' }),
    ).rejects.toMatchObject({ code: 'MAIL_SENDING_UNAVAILABLE' });
  });
});
