import { randomUUID } from 'node:crypto';
import sodium from 'libsodium-wrappers';
import { encodeBase64, encodeJson } from '../../../common/encoding';
import { MAIL_SUMMARY_PURPOSE } from '../../../common/wire/mailContent';
import { buildOutgoingMail } from '../../../src/modules/mail/buildOutgoingMail';
import { openRecord } from '../../../src/modules/mail/records';
import {
  generateLineKeys,
  toPublicLine,
} from '../../../src/services/crypto/lineKeys';
import { sealItem } from '../../../src/services/crypto/sealedItems';
import { signAndSeal } from '../../../src/services/crypto/signedSeal';

let recipient, sender, summary;

function createLine() {
  const line = { id: randomUUID(), keys: generateLineKeys(sodium) };
  return { ...line, ...toPublicLine(sodium, line.id, line.keys) };
}

const sealJson = value =>
  encodeBase64(
    sealItem(sodium, encodeJson(value), recipient.keys.inbox.publicKey),
  );

const openSummary = record =>
  openRecord({ device: { sodium } }, recipient, record).summary;

const buildSignedRecord = signer => ({
  sealedSender: sealJson({
    address: 'sender@selvary.test',
    lineId: sender.id,
    identityPublicKey: sender.identityPublicKey,
  }),
  sealedSummary: encodeBase64(
    signAndSeal(
      sodium,
      { purpose: MAIL_SUMMARY_PURPOSE, sender: signer, recipient },
      encodeJson(summary),
    ),
  ),
});

beforeAll(async () => {
  await sodium.ready;
  [recipient, sender] = [createLine(), createLine()];
  const draft = {
    to: 'own@selvary.test',
    cc: '',
    subject: 'Bike',
    html: '',
    files: [],
  };
  ({ summary } = await buildOutgoingMail(
    { device: { sodium } },
    draft,
    'claimed@selvary.test',
    'selvary.test',
  ));
});

it('shows the signer as the sender, whatever the summary claims', () => {
  expect(openSummary(buildSignedRecord(sender))).toMatchObject({
    from: { address: 'sender@selvary.test' },
    isEndToEnd: true,
  });
});

it('marks a summary that another line signed as forged', () => {
  expect(openSummary(buildSignedRecord(createLine()))).toMatchObject({
    authentication: 'forged',
    isEndToEnd: false,
  });
});

it('never marks an unsigned summary as end-to-end', () => {
  expect(openSummary({ sealedSummary: sealJson(summary) })).toMatchObject({
    subject: 'Bike',
    isEndToEnd: false,
  });
});

it('lists a summary that does not decrypt as unreadable', () => {
  expect(openSummary({ sealedSummary: 'AAAA' }).body).toBeNull();
});
