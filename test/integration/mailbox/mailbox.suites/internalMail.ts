import { decryptStream } from '../../../../server/src/services/streamCipher';
import { createStreamEncryptor } from '../../../../src/services/crypto/stream';
import { dumpRows } from '../../../support/databaseRows';
import { findPlaintexts } from '../../../support/findPlaintexts';
import { createMailPersona } from '../../../support/mailbox/mailPersona';
import { waitUntil } from '../../../support/waitUntil';
import {
  backend,
  BUYER,
  mail,
  otherPhone,
  persona,
  phone,
  waitForRelayedMail,
} from './fixture';

describe('mail between Selvary addresses', () => {
  let recipient;

  beforeEach(async () => {
    recipient = await createMailPersona(backend, otherPhone);
  });

  it('is marked end-to-end and unreadable on the server', async () => {
    await persona.sendMail({
      to: recipient.address.toUpperCase(),
      subject: 'Door code',
      html: 'It is 4321 today',
    });

    const received = await recipient.waitForMail('inbox');

    expect(received).toMatchObject({
      from: { address: persona.address },
      subject: 'Door code',
      isEndToEnd: true,
    });
    expect(
      (await otherPhone.modules.mail.loadContent(received.id)).html,
    ).toContain('It is 4321 today');
    expect(
      findPlaintexts((await dumpRows(backend.server.context.database)).join(), [
        'Door code',
        'It is 4321 today',
      ]),
    ).toEqual([]);
  });

  it("is refused when its body was replaced under the body's key", async () => {
    const { database } = backend.server.context;
    otherPhone.device.network.setOnline(false);
    const mailId = await persona.sendMail({
      to: recipient.address,
      html: 'Pay 100',
    });
    const key = Buffer.from((await mail.findMail(mailId)).body.key, 'base64');
    const chunk = await waitUntil(() =>
      database
        .selectFrom('mailChunks')
        .innerJoin('mails', 'mails.id', 'mailChunks.mailId')
        .innerJoin('lines', 'lines.id', 'mails.lineId')
        .select(['mailId', 'bytes'])
        .where('address', '=', recipient.address)
        .executeTakeFirstOrThrow(),
    );
    const body = String(await decryptStream(key, chunk.bytes));
    const encryptor = createStreamEncryptor(phone.device.sodium, key);
    const replacement = encryptor.encryptChunk(
      Buffer.from(body.replaceAll('Pay 100', 'Pay 900')),
      true,
    );
    await database
      .updateTable('mailChunks')
      .set({ bytes: Buffer.concat([encryptor.header, replacement]) })
      .where('mailId', '=', chunk.mailId)
      .execute();
    otherPhone.device.network.setOnline(true);

    const received = await recipient.waitForMail('inbox');

    await expect(
      otherPhone.modules.mail.loadContent(received.id),
    ).rejects.toThrow('does not match its hash');
  });

  it('is not marked end-to-end when an outside address also gets it', async () => {
    await persona.sendMail({ to: recipient.address, cc: BUYER });
    await waitForRelayedMail();

    expect((await recipient.waitForMail('inbox')).isEndToEnd).toBe(false);
  });

  it('fails for an unknown address instead of leaving unencrypted', async () => {
    const mailId = await persona.sendMail({
      to: `nobody@${backend.mailDomain}`,
    });

    expect(await persona.waitForFailure(mailId)).toBe('MAIL_ADDRESS_UNKNOWN');
    expect(backend.outside.mail.relayedMails).toEqual([]);
  });

  it('is delivered by Retry once the address exists', async () => {
    const mailId = await persona.sendMail({
      to: `later@${backend.mailDomain}`,
      subject: 'Retried',
    });
    await persona.waitForFailure(mailId);
    await otherPhone.modules.addresses.assignAddress(recipient.id, {
      localPart: 'later',
      expiresAt: null,
    });

    await mail.retryMail(mailId);

    expect((await recipient.waitForMail('inbox')).subject).toBe('Retried');
  });

  it('fails when the directory gives another key than the pinned one', async () => {
    await phone.query('insert into mail_pinned_keys values (?, ?, ?, ?)', [
      'earlier mail',
      persona.id,
      recipient.address,
      'another key',
    ]);

    const mailId = await persona.sendMail({ to: recipient.address });

    expect(await persona.waitForFailure(mailId)).toBe('MAIL_KEY_CHANGED');
  });
});
