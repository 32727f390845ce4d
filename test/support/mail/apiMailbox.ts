import { randomBytes, randomUUID } from 'node:crypto';
import sodium from 'libsodium-wrappers';
import {
  decodeBase64,
  decodeJson,
  encodeBase64,
  encodeJson,
} from '../../../common/encoding';
import { hashParty } from '../../../common/screening';
import { MAIL_CHUNK_BYTES, mailEndpoints } from '../../../common/wire/mail';
import {
  MAIL_SUMMARY_PURPOSE,
  mailBodySchema,
  mailSummarySchema,
} from '../../../common/wire/mailContent';
import { screeningEndpoints } from '../../../common/wire/screening';
import { encryptStream } from '../../../server/src/services/streamCipher';
import {
  generateLineKeys,
  toPublicLine,
} from '../../../src/services/crypto/lineKeys';
import { openSealedItem } from '../../../src/services/crypto/sealedItems';
import {
  openAndVerify,
  signAndSeal,
} from '../../../src/services/crypto/signedSeal';
import {
  createStreamDecryptor,
  getEncryptedStreamLength,
  STREAM_HEADER_BYTES,
} from '../../../src/services/crypto/stream';
import { createApiAccount } from '../apiAccount';
import { TEST_MAIL_DOMAIN } from '../testServer';

const purpose = MAIL_SUMMARY_PURPOSE;
const isLocal = address => address.endsWith(`@${TEST_MAIL_DOMAIN}`);

/** A persona's address, driven through the HTTP API with the phone's cryptography. Pass `account` to share one. */
export async function createApiMailbox(
  server,
  { account = undefined, expiresAt = null } = {},
) {
  await sodium.ready;
  account ??= await createApiAccount(server);
  const { request } = account;
  const personaId = await account.createPersona();
  const line = { id: randomUUID(), keys: generateLineKeys(sodium) };
  const publicLine = toPublicLine(sodium, line.id, line.keys);
  const { localPart } = await account.assignAddress(personaId, {
    expiresAt,
    line: { ...publicLine, encryptedKeys: 'AAAA' },
  });
  const address = `${localPart}@${TEST_MAIL_DOMAIN}`;
  const screeningKey = randomBytes(32);

  const openJson = sealed =>
    sealed &&
    decodeJson(openSealedItem(sodium, decodeBase64(sealed), line.keys));

  function openSummary({ sealedSummary, sealedSender }) {
    if (!sealedSender) {
      return openJson(sealedSummary);
    }
    const sealed = decodeBase64(sealedSummary);
    const item = openAndVerify(sodium, { purpose, recipient: line }, sealed);
    return decodeJson(item.plaintext);
  }

  const listChanges = (cursor = 0) =>
    request(mailEndpoints.listChanges, { body: { cursor } });

  /** Oldest first: each record merged with its opened summary. */
  async function listMails() {
    const { mails } = await listChanges();
    return mails
      .filter(record => record.lineId === line.id)
      .sort((first, second) => first.sequence - second.sequence)
      .map(record => ({
        ...record,
        ...mailSummarySchema.parse(openSummary(record)),
        sender: openJson(record.sealedSender),
        failures: openJson(record.sealedFailures),
      }));
  }

  async function readPart(mailId, { index: partIndex, key, sizeBytes }) {
    const length = getEncryptedStreamLength(sizeBytes);
    const slices = [];
    while (slices.length * MAIL_CHUNK_BYTES < length) {
      const params = { mailId, partIndex, chunkIndex: slices.length };
      slices.push(await request(mailEndpoints.downloadChunk, { params }));
    }
    const encrypted = Buffer.concat(slices);
    const { chunkCount, getChunkRange, decryptChunk } = createStreamDecryptor(
      sodium,
      decodeBase64(key),
      encrypted.subarray(0, STREAM_HEADER_BYTES),
      length,
    );
    return Buffer.concat(
      Array.from({ length: chunkCount }, (_, index) => {
        const { start, end } = getChunkRange(index);
        return decryptChunk(index, encrypted.subarray(start, end));
      }),
    );
  }

  async function uploadPart(mailId, partIndex, content) {
    const { key, encrypted } = await encryptStream(Buffer.from(content));
    for (let start = 0; start < encrypted.length; start += MAIL_CHUNK_BYTES) {
      const chunkIndex = start / MAIL_CHUNK_BYTES;
      await request(mailEndpoints.uploadChunk, {
        params: { lineId: line.id, mailId, partIndex, chunkIndex },
        body: encrypted.subarray(start, start + MAIL_CHUNK_BYTES),
      });
    }
    return {
      index: partIndex,
      key: encodeBase64(key),
      sizeBytes: content.length,
    };
  }

  /** Uploads the parts and returns the body of `mailEndpoints.send`. */
  async function prepareMail({ to, subject = 'Hello', files = [], body = {} }) {
    const id = randomUUID();
    const attachments = [];
    for (const { content, ...description } of files) {
      attachments.push({
        contentType: 'application/octet-stream',
        contentId: null,
        isInline: false,
        ...description,
        ...(await uploadPart(id, attachments.length + 1, content)),
      });
    }
    const parties = to.map(recipient => ({ name: '', address: recipient }));
    const bodyJson = encodeJson({
      version: 1,
      to: parties,
      cc: [],
      replyTo: [],
      messageId: null,
      inReplyTo: null,
      references: [],
      html: '<p>Still <b>available</b>?</p>',
      text: 'Still available?',
      attachments,
      unsubscribe: { oneClickUrl: null, mailto: null },
      ...body,
    });
    const summary = {
      version: 1,
      from: { name: '', address },
      to: parties,
      subject,
      preview: '',
      attachmentCount: files.length,
      isPromotion: false,
      authentication: 'verified',
      isEndToEnd: to.every(isLocal),
      body: await uploadPart(id, 0, bodyJson),
    };
    const sealSummary = recipient =>
      encodeBase64(
        signAndSeal(
          sodium,
          { purpose, sender: line, recipient },
          encodeJson(summary),
        ),
      );
    const localRecipients = [];
    for (const recipientAddress of to.filter(isLocal)) {
      const [recipient] = await request(mailEndpoints.lookUpAddresses, {
        body: { addresses: [recipientAddress] },
      });
      localRecipients.push({
        address: recipientAddress,
        lineId: recipient.id,
        sealedSummary: sealSummary(recipient),
      });
    }
    const recipients = to.filter(recipient => !isLocal(recipient));
    return {
      id,
      lineId: line.id,
      partLengths: [summary.body, ...attachments].map(({ sizeBytes }) =>
        getEncryptedStreamLength(sizeBytes),
      ),
      sealedSummary: sealSummary(publicLine),
      localRecipients,
      outside: recipients.length > 0 ? { recipients, summary } : null,
    };
  }

  const submitMail = body => request(mailEndpoints.send, { body });

  return {
    account,
    personaId,
    publicLine,
    address,
    request,
    listChanges,
    listMails,
    readPart,
    readBody: async mail =>
      mailBodySchema.parse(decodeJson(await readPart(mail.id, mail.body))),
    getStorage: () => request(mailEndpoints.getStorage),
    updateMail: update =>
      request(mailEndpoints.update, { body: { updates: [update] } }),
    blockParty: party =>
      request(screeningEndpoints.update, {
        params: { personaId },
        body: {
          key: encodeBase64(screeningKey),
          blocked: { add: [hashParty(screeningKey, party)] },
        },
      }),
    prepareMail,
    submitMail,
    sendMail: async mail => submitMail(await prepareMail(mail)),
  };
}
