import { randomBytes } from 'node:crypto';
import { simpleParser } from 'mailparser';
import sharp from 'sharp';
import { buildNewsletter } from '../../../dev/outside/mail/newsletter';
import { mailCommands } from '../../../dev/phone/commands/mail';
import { decryptStream } from '../../../server/src/services/streamCipher';
import { createStreamEncryptor } from '../../../src/services/crypto/stream';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';
import { createMailPersona } from '../../support/mailbox/mailPersona';
import { readLocatedVideo, VIDEO_LOCATION } from '../../support/mailbox/video';
import { startTestBackend } from '../../support/testBackend';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const BUYER = 'buyer@outside.test';
const NEWSLETTER = {
  from: 'news@outside.test',
  subject: 'Offers',
  headers: {
    'List-Unsubscribe': '<mailto:leave@outside.test?subject=stop>',
    Precedence: 'bulk',
  },
};

let backend, phone, otherPhone, mail, persona;

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: ['mail'] });
  [phone, otherPhone] = await Promise.all([
    startTestPhone(backend.serverUrl),
    startTestPhone(backend.serverUrl),
  ]);
  await phone.device.permissions.request('notifications');
  ({ mail } = phone.modules);
});

beforeEach(async () => {
  persona = await createMailPersona(backend, phone);
});

afterEach(async () => {
  await reconnectPhone();
  await mail.syncMail();
  await phone.modules.personas.deletePersona(persona.id);
  backend.outside.mail.relayedMails.length = 0;
  expect(phone.reportedErrors.splice(0)).toEqual([]);
});

afterAll(async () => {
  await Promise.all([phone?.close(), otherPhone?.close()]);
  await backend?.close();
});

async function reconnectPhone() {
  phone.device.network.setOnline(true);
  await phone.waitUntilConnected();
}

async function waitForRelayedMail() {
  const relayed = await waitUntil(
    () => backend.outside.mail.relayedMails.shift() ?? false,
  );
  return { ...(await simpleParser(relayed.raw)), envelope: relayed };
}

const changeAddress = () =>
  phone.modules.addresses.assignAddress(persona.id, {
    localPart: phone.modules.addresses.suggestLocalPart(),
    expiresAt: null,
  });

const listNotifications = async () =>
  (await phone.device.notifier.listDisplayed()).filter(notification =>
    JSON.stringify(notification).includes(persona.id),
  );

describe('receiving', () => {
  it('reads a mail and an attachment of several chunks through the scriptable command', async () => {
    const content = randomBytes(1.2 * 2 ** 20);
    await persona.receiveMail({
      from: BUYER,
      subject: 'Bike',
      html: '<p>Still <b>available</b>?</p>',
      attachments: [{ filename: 'offer.bin', content }],
    });

    expect(
      await mailCommands.mail(phone.client, { persona: persona.id }),
    ).toEqual([
      {
        id: expect.any(String),
        folder: 'inbox',
        from: BUYER,
        subject: 'Bike',
        text: 'Still available?',
        attachments: [
          { filename: 'offer.bin', base64: content.toString('base64') },
        ],
      },
    ]);
  });

  it('counts and announces a mail until it is read', async () => {
    const { id } = await persona.receiveMail();
    await waitUntil(async () => (await listNotifications()).length === 1);
    expect(await mail.getUnreadCounts('inbox')).toEqual({ [persona.id]: 1 });

    await mail.setRead([id], true);

    await waitUntil(async () => (await listNotifications()).length === 0);
    expect(await mail.getUnreadCounts('inbox')).toEqual({ [persona.id]: 0 });
  });

  it('files promotions and blocked mail without a notification', async () => {
    const showNotification = jest.spyOn(
      phone.modules.notifications,
      'showNotification',
    );
    await phone.modules.contacts.blockParty(persona.id, BUYER);

    await persona.receiveMail(NEWSLETTER, 'promotions');
    await persona.receiveMail({ from: BUYER }, 'blocked');

    expect(await persona.listMails('inbox')).toEqual([]);
    expect(showNotification).not.toHaveBeenCalled();
  });

  it('shows the text part when the HTML part is empty', async () => {
    const { id } = await persona.receiveMail({
      text: 'Undeliverable',
      html: '<br>',
    });

    expect((await mail.loadContent(id)).html).toContain('Undeliverable');
  });

  it('embeds an inline image', async () => {
    const content = await sharp({
      create: { width: 4, height: 4, channels: 3, background: 'red' },
    })
      .png()
      .toBuffer();
    const { id } = await persona.receiveMail({
      html: '<img src="cid:logo@outside.test">',
      attachments: [
        { cid: 'logo@outside.test', filename: 'logo.png', content },
      ],
    });

    expect((await mail.loadContent(id)).html).toContain(
      `data:image/png;base64,${content.toString('base64')}`,
    );
  });

  it('loads images through the server, but not the tracking pixel', async () => {
    const { id } = await persona.receiveMail(
      buildNewsletter(persona.address),
      'promotions',
    );

    const content = await mail.loadContent(id, { loadsImages: true });

    expect(content).toMatchObject({ blockedImageCount: 0, trackerCount: 1 });
    expect(backend.outside.mail.webRequests.splice(0)).toEqual([
      expect.stringContaining('banner'),
    ]);
  });

  it('searches a body once it has been opened', async () => {
    const { id } = await persona.receiveMail({
      text: `${'word '.repeat(100)}derailleur`,
    });
    expect((await mail.searchMails(persona.id, 'derail')).mails).toEqual([]);

    await mail.loadContent(id);

    expect((await mail.searchMails(persona.id, 'derail')).mails).toMatchObject([
      { id },
    ]);
  });

  it('reopens a body and its attachment without a request', async () => {
    const { id } = await persona.receiveMail({
      text: 'Kept',
      attachments: [{ filename: 'a.txt', content: 'Kept too' }],
    });
    const fileId = await mail.loadAttachment(
      id,
      (await mail.loadContent(id)).body.attachments[0],
    );
    await mail.syncMail();
    const signRequest = jest.spyOn(phone.device.sodium, 'crypto_sign_detached');
    phone.device.network.setOnline(false);

    const { body, html } = await mail.loadContent(id);

    expect(html).toContain('Kept');
    expect(await mail.loadAttachment(id, body.attachments[0])).toBe(fileId);
    expect(signRequest).not.toHaveBeenCalled();
  });
});

describe('organising', () => {
  it('refills an empty phone with the moves and read state that were set offline', async () => {
    const { id } = await persona.receiveMail();
    phone.device.network.setOnline(false);
    await mail.setRead([id], true);
    await mail.moveMails([id], 'trash');
    await reconnectPhone();
    await waitUntil(
      async () =>
        (await phone.query('select * from mail_pending_changes')).length === 0,
    );
    await mail.syncMail();

    await phone.query('delete from mails');
    await phone.query('update mail_sync_state set cursor = 0, is_filled = 0');
    await mail.syncMail();

    expect(await persona.listMails('trash')).toMatchObject([
      { id, isRead: true },
    ]);
  });

  it('frees the space of an emptied Trash', async () => {
    const { id } = await persona.receiveMail();
    await mail.moveMails([id], 'trash');
    expect((await mail.getStorageUsage()).usedBytes).toBeGreaterThan(0);

    await mail.emptyFolder(persona.id, 'trash');

    expect(await persona.listMails('trash')).toEqual([]);
    expect((await mail.getCachedStorageUsage()).usedBytes).toBe(0);
  });

  it('keeps a mail that was restored just before Trash is emptied', async () => {
    const { id } = await persona.receiveMail();
    await mail.moveMails([id], 'trash');
    await mail.syncMail();

    await mail.moveMails([id], 'origin');
    await mail.emptyFolder(persona.id, 'trash');

    expect(await persona.listMails('inbox')).toMatchObject([{ id }]);
  });
});

describe('sending', () => {
  it('sends a mail that was written offline', async () => {
    phone.device.network.setOnline(false);
    await mailCommands.sendMail(phone.client, {
      persona: persona.id,
      to: [BUYER],
      subject: 'Bike',
      html: '<b>Yes</b>',
    });
    expect(await persona.listMails('sent')).toMatchObject([
      { deliveryStatus: 'sending' },
    ]);

    await reconnectPhone();

    expect((await waitForRelayedMail()).html).toContain('<b>Yes</b>');
    await waitUntil(async () =>
      expect(await persona.listMails('sent')).toMatchObject([
        { deliveryStatus: 'sent' },
      ]),
    );
  });

  it('never sends a waiting mail that was moved to Trash', async () => {
    phone.device.network.setOnline(false);
    await mail.moveMails(
      [await persona.sendMail({ to: BUYER, subject: 'Discarded' })],
      'trash',
    );
    await persona.sendMail({ to: BUYER, subject: 'Kept' });

    await reconnectPhone();

    expect((await waitForRelayedMail()).subject).toBe('Kept');
  });

  it('retries only the recipient that failed', async () => {
    const mailId = await persona.sendMail({
      to: `${BUYER}, full@outside.test`,
    });
    await waitForRelayedMail();
    await persona.waitForFailure(mailId);
    backend.outside.mail.relayRefusals.delete('full@outside.test');

    await mail.retryMail(mailId);

    expect((await waitForRelayedMail()).envelope.to).toEqual([
      'full@outside.test',
    ]);
  });

  it('keeps a draft and its attachment until it is sent', async () => {
    const file = await phone.modules.media.importFile(persona.id, {
      bytes: Buffer.from('Terms'),
      name: 'terms.txt',
    });
    const draft = {
      ...(await mail.prepareDraft(persona.id, { kind: 'new', to: BUYER })),
      files: [file],
    };
    await mail.saveDraft(draft);

    await mail.sendDraft(
      await mail.prepareDraft(persona.id, { kind: 'saved', draftId: draft.id }),
    );

    expect((await waitForRelayedMail()).attachments).toMatchObject([
      { filename: 'terms.txt', content: Buffer.from('Terms') },
    ]);
    expect(await mail.listDrafts(persona.id)).toEqual([]);
  });

  it('replies from the persona that was written to', async () => {
    const otherPersona = await createMailPersona(backend, phone);
    const { id } = await persona.receiveMail({
      from: BUYER,
      messageId: '<1@outside.test>',
    });

    await mail.sendDraft(
      await mail.prepareDraft(otherPersona.id, { kind: 'reply', mailId: id }),
    );

    expect(await waitForRelayedMail()).toMatchObject({
      from: { text: persona.address },
      inReplyTo: '<1@outside.test>',
    });
  });

  it('counts a failed mail as unread in Sent', async () => {
    await persona.waitForFailure(
      await persona.sendMail({ to: 'unknown@outside.test' }),
    );

    expect(await mail.getUnreadCounts('sent')).toEqual({ [persona.id]: 1 });
  });

  it('unsubscribes with one request through the server', async () => {
    const { id } = await persona.receiveMail(
      buildNewsletter(persona.address),
      'promotions',
    );

    await mail.unsubscribe(id);

    expect(backend.outside.mail.webRequests.splice(0)).toEqual([
      expect.stringMatching(/^POST /),
    ]);
  });

  it('unsubscribes by mail', async () => {
    const { id } = await persona.receiveMail(NEWSLETTER, 'promotions');

    await mail.unsubscribe(id);

    expect(await waitForRelayedMail()).toMatchObject({
      subject: 'stop',
      envelope: { to: ['leave@outside.test'] },
    });
  });

  it('never unsubscribes from a newer address than the one subscribed', async () => {
    const { id } = await persona.receiveMail(NEWSLETTER, 'promotions');
    await changeAddress();

    await expect(mail.unsubscribe(id)).rejects.toMatchObject({
      code: 'MAIL_SENDER_STOPPED',
    });
  });
});

describe('a video with a location leaves without it and under a neutral name', () => {
  const video = { bytes: readLocatedVideo(), name: 'VID_home.mp4' };

  async function expectCleanVideo() {
    const [attachment] = (await waitForRelayedMail()).attachments;
    expect(video.bytes.includes(VIDEO_LOCATION)).toBe(true);
    expect(attachment.content.includes(VIDEO_LOCATION)).toBe(false);
    expect(attachment.filename).toBe('video.mp4');
  }

  it.each(['pickDocuments', 'pickMedia'])(
    'when attached with %s',
    async pickFiles => {
      phone.device.mediaControls.chosenFiles.push(video);
      const { files } = await phone.modules.media[pickFiles](
        persona.id,
        'library',
      );

      await persona.sendMail({ to: BUYER, files });

      await expectCleanVideo();
    },
  );

  it('when forwarded', async () => {
    const { id } = await persona.receiveMail({
      attachments: [{ filename: video.name, content: video.bytes }],
    });

    await mail.sendDraft({
      ...(await mail.prepareDraft(persona.id, { kind: 'forward', mailId: id })),
      to: BUYER,
    });

    await expectCleanVideo();
  });
});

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
