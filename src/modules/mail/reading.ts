import { Semaphore } from 'async-mutex';
import { decodeJson, encodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { mailEndpoints } from '../../../common/wire/mail';
import { mailBodySchema } from '../../../common/wire/mailContent';
import { runTransaction } from '../../services/database/transaction';
import type { MailContext } from './dependencies';
import { extractText } from '../../services/html/editorHtml';
import { convertTextToHtml } from '../../services/html/plainText';
import { sanitiseMailHtml } from '../../services/html/sanitiseMailHtml';
import { downloadPart } from './parts';
import {
  findBody,
  findFileId,
  insertBody,
  insertFileId,
  MAX_INDEXED_LENGTH,
} from './repositories/bodies';
import { getMail } from './repositories/mails';
import type { MailAttachment, MailBody, MailContent } from './types';

type ImageSource = [url: string, dataUrl: string];

const MAX_REMOTE_IMAGES = 60;
const MAX_PARALLEL_IMAGE_LOADS = 4;

export const getBodyHtml = ({ html, text }: MailBody): string =>
  html ??
  `<div style="white-space:pre-wrap">${convertTextToHtml(text ?? '')}</div>`;

export async function loadBody(
  context: MailContext,
  mailId: string,
): Promise<MailBody> {
  const { database } = context;
  const storedBody = await findBody(database, mailId);
  if (storedBody) {
    return storedBody;
  }
  const mail = await getMail(database, mailId);
  if (!mail.body) {
    throw new AppError('NOT_FOUND', 'the summary of mailId did not decrypt');
  }
  const received = mailBodySchema.parse(
    decodeJson(await downloadPart(context, mailId, mail.body)),
  );
  const html = received.html ?? '';
  const htmlText = extractText(html.slice(0, MAX_INDEXED_LENGTH));
  // Some senders put the whole message in the text part, beside an empty HTML part.
  const isHtmlEmpty =
    htmlText === '' && html.length <= MAX_INDEXED_LENGTH && !/<img/i.test(html);
  const body = isHtmlEmpty ? { ...received, html: null } : received;
  const text = htmlText || (body.text ?? '');
  await runTransaction(database, transaction =>
    insertBody(transaction, mailId, body, text),
  );
  return body;
}

export async function loadAttachment(
  context: MailContext,
  mailId: string,
  attachment: MailAttachment,
): Promise<string> {
  const { database, media } = context;
  const storedFileId = await findFileId(database, mailId, attachment.index);
  if (storedFileId) {
    return storedFileId;
  }
  const { personaId } = await getMail(database, mailId);
  const file = await media.storeBytes(personaId, {
    bytes: await downloadPart(context, mailId, attachment),
    name: attachment.filename,
    mimeType: attachment.contentType,
  });
  await insertFileId(database, mailId, attachment.index, file.id);
  return file.id;
}

/** An image that fails is left out, so that the rest of the mail still shows. */
async function loadImages<Item>(
  items: Item[],
  loadImage: (item: Item) => Promise<ImageSource>,
): Promise<ImageSource[]> {
  const semaphore = new Semaphore(MAX_PARALLEL_IMAGE_LOADS);
  const results = await Promise.allSettled(
    items.map(item => semaphore.runExclusive(() => loadImage(item))),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? [result.value] : [],
  );
}

export async function loadContent(
  context: MailContext,
  mailId: string,
  { loadsImages } = { loadsImages: false },
): Promise<MailContent> {
  const { api, media } = context;

  async function loadInlineImage(
    attachment: MailAttachment,
  ): Promise<ImageSource> {
    const file = await media.getFile(
      await loadAttachment(context, mailId, attachment),
    );
    const base64 = encodeBase64(await media.readBytes(file.id));
    return [
      `cid:${attachment.contentId}`,
      `data:${file.mimeType};base64,${base64}`,
    ];
  }

  async function loadRemoteImage(url: string): Promise<ImageSource> {
    const image = await api.request(mailEndpoints.fetchImage, {
      body: { url },
    });
    return [url, `data:${image.contentType};base64,${image.base64}`];
  }

  const body = await loadBody(context, mailId);
  const bodyHtml = getBodyHtml(body);
  const inlineImages = await loadImages(
    body.attachments.filter(attachment => attachment.isInline),
    loadInlineImage,
  );
  let sanitised = sanitiseMailHtml(bodyHtml, new Map(inlineImages));
  if (loadsImages) {
    const remoteImages = await loadImages(
      [...sanitised.remoteImageUrls].slice(0, MAX_REMOTE_IMAGES),
      loadRemoteImage,
    );
    sanitised = sanitiseMailHtml(
      bodyHtml,
      new Map([...inlineImages, ...remoteImages]),
    );
  }
  return {
    body,
    html: sanitised.html,
    links: sanitised.links,
    blockedImageCount: sanitised.remoteImageUrls.size,
    trackerCount: sanitised.trackerUrls.size,
  };
}
