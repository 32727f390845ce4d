import { OUTSIDE_NUMBER } from '../../support/calls/callFixture';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { setUpMessagingFixture } from '../../support/messagingFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpMessagingFixture();

async function waitForCallFailure({ phone, persona }, number) {
  await phone.modules.calls.placeCall(persona.id, number);
  return waitUntil(() => phone.modules.calls.getCall().failure ?? false);
}

describe('on a server with no carrier, the app gives the reason for', () => {
  test('an outside call', async () => {
    const caller = await fixture.startCorrespondent();

    expect(await waitForCallFailure(caller, OUTSIDE_NUMBER)).toBe(
      'CALLING_NOT_CONFIGURED',
    );
  });

  test('an app call', async () => {
    const [caller, callee] = await fixture.startPair();

    expect(await waitForCallFailure(caller, callee.e164)).toBe(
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
