import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { buildNewsletter } from '../../../../dev/outside/mail/newsletter';
import { mailCommands } from '../../../../dev/phone/commands/mail';
import { waitUntil } from '../../../support/waitUntil';
import { backend, BUYER, mail, NEWSLETTER, persona, phone } from './fixture';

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
