import { createMailPersona } from '../../support/mailbox/mailPersona';
import { exportKey, setUpRecoveryFixture } from '../../support/recoveryFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpRecoveryFixture();

let sender, recipient, sentId, received;

async function createMailUser() {
  const { phone } = await fixture.createOwner();
  return { phone, ...(await createMailPersona(null, phone)) };
}

async function listPinnedAddresses(phone) {
  const rows = await phone.query('select address from mail_pinned_keys');
  return rows.map(row => row.address);
}

beforeEach(async () => {
  [sender, recipient] = await Promise.all([createMailUser(), createMailUser()]);
  sentId = await sender.sendMail({ to: recipient.address });
  received = await recipient.waitForMail('inbox');
});

test('deleting the last mail from an address deletes its pinned key', async () => {
  await recipient.phone.modules.mail.deleteMails([received.id]);

  expect(await listPinnedAddresses(recipient.phone)).toEqual([]);
});

test('deleting the last mail to an address deletes its pinned key', async () => {
  await sender.phone.modules.mail.deleteMails([sentId]);

  expect(await listPinnedAddresses(sender.phone)).toEqual([]);
});

test('a key stays pinned while another mail from its address remains', async () => {
  await sender.sendMail({ to: recipient.address });
  await waitUntil(
    async () => (await recipient.listMails('inbox')).length === 2,
  );

  await recipient.phone.modules.mail.deleteMails([received.id]);

  expect(await listPinnedAddresses(recipient.phone)).toEqual([sender.address]);
});

describe('a restored phone', () => {
  let key;

  beforeEach(async () => {
    key = await exportKey(sender.phone);
    await sender.phone.modules.recovery.flushBackup();
    sender.phone.device.network.setOnline(false);
  });

  async function restoreMailbox() {
    const phone = await fixture.restorePhone(key);
    await phone.modules.mail.syncMail();
    return phone;
  }

  test("keeps the pinned key of a sent mail's recipient", async () => {
    expect(await listPinnedAddresses(await restoreMailbox())).toContain(
      recipient.address,
    );
  });

  test('drops the pinned keys of mail that the server has deleted', async () => {
    await fixture.server.context.database
      .deleteFrom('mails')
      .where('id', '=', sentId)
      .execute();

    expect(await listPinnedAddresses(await restoreMailbox())).toEqual([]);
  });
});
