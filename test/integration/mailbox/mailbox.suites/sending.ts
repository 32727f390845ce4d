import { buildNewsletter } from '../../../../dev/outside/mail/newsletter';
import { mailCommands } from '../../../../dev/phone/commands/mail';
import { createMailPersona } from '../../../support/mailbox/mailPersona';
import {
  readLocatedVideo,
  VIDEO_LOCATION,
} from '../../../support/mailbox/video';
import { waitUntil } from '../../../support/waitUntil';
import {
  backend,
  BUYER,
  mail,
  NEWSLETTER,
  persona,
  phone,
  reconnectPhone,
  waitForRelayedMail,
} from './fixture';

const changeAddress = () =>
  phone.modules.addresses.assignAddress(persona.id, {
    localPart: phone.modules.addresses.suggestLocalPart(),
    expiresAt: null,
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
