import { waitUntil } from '../../../support/waitUntil';
import { mail, persona, phone, reconnectPhone } from './fixture';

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
