import { assignAnyNumber } from '../../../../dev/phone/assignAnyNumber';
import { storeSuspension } from '../../../../server/src/cli/commands/suspensions';
import {
  OUTSIDE_NUMBER,
  waitForRecords,
  waitForState,
} from '../../../support/calls/callFixture';
import { exchangeGreetings } from '../../../support/correspondent';
import { waitUntil } from '../../../support/waitUntil';
import {
  database,
  deployment,
  listRelayedMails,
  MAIL_FIELDS,
  OUTSIDE_MOBILE,
  runSql,
  startCallPhone,
  startCorrespondent,
  startMailPersona,
  startOutsideCall,
} from './fixture';

const runSuspend = input => deployment.runCli(['suspend', input]);

/** What `runSuspend` stores, without the cost of a process. */
const suspendNumber = e164 =>
  database
    .transaction()
    .execute(transaction => storeSuspension(transaction, e164, true));

describe('a suspension', () => {
  test('fails the next message of an open conversation until it is lifted', async () => {
    const [seller, buyer] = [
      await startCorrespondent(),
      await startCorrespondent(),
    ];
    await exchangeGreetings(seller, buyer);

    await runSuspend(`(202) ${seller.e164.slice(5)}`);
    await seller.sendText(buyer, 'During');
    await seller.waitForMessage({
      text: 'During',
      failureCode: 'NUMBER_SUSPENDED',
    });
    await deployment.runCli(['unsuspend', seller.e164]);
    await seller.sendText(buyer, 'After');

    await buyer.waitForMessage({ text: 'After' });
    expect(await buyer.listTexts()).toEqual(['Hello', 'Hi', 'After']);
  });

  test('stops outgoing texts but not incoming ones', async () => {
    const seller = await startCorrespondent();
    await suspendNumber(seller.e164);

    await seller.sendText(OUTSIDE_MOBILE, 'Outgoing');
    await deployment.outside.texts.sms.deliverText({
      from: OUTSIDE_NUMBER,
      to: seller.e164,
      text: 'Incoming',
    });

    await seller.waitForMessage({
      text: 'Outgoing',
      failureCode: 'NUMBER_SUSPENDED',
    });
    await seller.waitForMessage({ text: 'Incoming' });
  });

  test('fails a text that was already queued', async () => {
    const { sms } = deployment.outside.texts;
    const seller = await startCorrespondent();
    sms.setOnline(false);
    await seller.sendText(OUTSIDE_MOBILE, 'Queued');
    await waitUntil(
      async () =>
        (await runSql("select from outgoing_texts where state = 'queued'"))
          .rowCount === 1,
    );

    await suspendNumber(seller.e164);
    sms.setOnline(true);

    await seller.waitForMessage({
      text: 'Queued',
      failureCode: 'NUMBER_SUSPENDED',
    });
  });

  test('fails queued and new mail', async () => {
    const seller = await startMailPersona();
    deployment.outside.mail.relayRefusals.set(
      'busy@outside.test',
      '451 4.3.0 Busy',
    );
    const queuedMailId = await seller.sendMail({
      ...MAIL_FIELDS,
      to: 'busy@outside.test',
    });
    await waitUntil(
      async () => (await runSql('select from queued_mails')).rowCount === 1,
    );

    await runSuspend(`Seller <${seller.address.toUpperCase()}>`);
    const newMailId = await seller.sendMail(MAIL_FIELDS);

    expect(await seller.waitForFailure(newMailId)).toBe('ADDRESS_SUSPENDED');
    expect(await seller.waitForFailure(queuedMailId)).toBe('ADDRESS_SUSPENDED');
    expect(listRelayedMails(seller)).toEqual([]);
  });

  test('ends the active call and refuses the next', async () => {
    const { phone, callId } = await startOutsideCall();

    await suspendNumber(phone.e164);

    await waitForState(phone, callId, 'ended');
    await expect(phone.callNumber(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 'NUMBER_SUSPENDED',
    });
  });

  test('records an incoming call as missed without ringing', async () => {
    const [caller, callee] = [await startCallPhone(), await startCallPhone()];
    await suspendNumber(callee.e164);

    const { callId } = await caller.callLine(callee);
    await caller.endCall(callId);

    expect(await waitForRecords(callee)).toMatchObject([{ state: 'missed' }]);
    expect(callee.incomingCalls).toEqual([]);
  });

  test('keeps its owner from changing the number', async () => {
    const { e164, persona, phone } = await startCorrespondent();

    await suspendNumber(e164);

    await expect(
      assignAnyNumber(phone.modules.numbers, persona.id, 'US'),
    ).rejects.toMatchObject({ code: 'ACCOUNT_RESTRICTED' });
  });

  describe('whose persona is deleted', () => {
    let seller;

    beforeEach(async () => {
      seller = await startCorrespondent();
      await suspendNumber(seller.e164);
      await seller.phone.modules.personas.deletePersona(seller.persona.id);
      await seller.phone.modules.personas.syncPersonas();
    });

    test('keeps a new persona from taking an address', async () => {
      await expect(
        seller.phone.createPersona({ country: null, localPart: 'fresh.start' }),
      ).rejects.toMatchObject({ code: 'ACCOUNT_RESTRICTED' });
    });

    test('can be lifted', async () => {
      await deployment.runCli(['unsuspend', seller.e164]);

      expect((await seller.phone.createPersona()).number).not.toBeNull();
    });
  });

  test('of a number that no persona has is refused', async () => {
    await expect(runSuspend(OUTSIDE_NUMBER)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No persona has'),
    });
  });
});
