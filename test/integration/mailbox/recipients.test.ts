import { executeLine } from '../../../dev/phone/executeLine';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const { getBackend, deliverMail } = setUpMailBackend();

let phone, sender, recipient;

const addTag = (address, tag) => address.replace('@', `+${tag}@`);
const runCommand = command =>
  executeLine(phone.client, JSON.stringify(command));

describe('mail recipients', () => {
  beforeAll(async () => {
    phone = await startTestPhone(getBackend().serverUrl);
    sender = await createMailPersona(getBackend(), phone);
  });
  beforeEach(async () => {
    recipient = await createMailPersona(getBackend(), phone);
  });
  afterAll(() => phone?.close());

  test('outside mail to two subaddresses arrives once', async () => {
    await deliverMail({
      envelope: {
        from: 'buyer@outside.test',
        to: ['shop', 'bank'].map(tag => addTag(recipient.address, tag)),
      },
      raw: 'Subject: Bike\r\n\r\nHello',
    });

    expect(
      await runCommand({ do: 'mail', persona: recipient.id }),
    ).toMatchObject({ ok: [{ subject: 'Bike' }] });
  });

  test('end-to-end mail reaches a subaddress', async () => {
    await sender.sendMail({ to: addTag(recipient.address, 'shop') });

    expect(await recipient.waitForMail('inbox')).toMatchObject({
      isEndToEnd: true,
    });
  });

  test('a block covers the subaddresses of the sender', async () => {
    await runCommand({
      do: 'block',
      persona: recipient.id,
      party: 'buyer@outside.test',
    });

    await deliverMail({
      from: 'buyer+2@outside.test',
      to: recipient.address,
      text: 'Hello',
    });

    expect(
      await runCommand({ do: 'mail', persona: recipient.id }),
    ).toMatchObject({ ok: [{ folder: 'blocked' }] });
  });

  test('an unknown local address fails alone', async () => {
    const mailId = await sender.sendMail({
      to: `nobody@selvary.test, ${recipient.address}`,
    });

    await recipient.waitForMail('inbox');
    await sender.waitForFailure(mailId);

    expect((await phone.modules.mail.findMail(mailId)).failures).toEqual([
      { address: 'nobody@selvary.test', code: 'MAIL_ADDRESS_UNKNOWN' },
    ]);
  });

  test("mail to the operator's abuse address goes through the relay", async () => {
    await sender.sendMail({ to: 'abuse@selvary.test' });

    await waitUntil(() =>
      expect(getBackend().outside.mail.relayedMails).toMatchObject([
        { to: ['abuse@selvary.test'] },
      ]),
    );
  });

  test('the deletePersona command answers once the address has stopped', async () => {
    await runCommand({ do: 'deletePersona', persona: recipient.id });

    expect(
      await getBackend().server.modules.lines.findByAddress(recipient.address),
    ).toBeNull();
  });
});
