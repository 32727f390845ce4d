import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { MAX_MM4_MESSAGE_BYTES } from '../../../server/src/services/mm4/listener';
import type { MmsFile } from '../../../server/src/services/mm4/messages';
import type { OutsideContext, OutsideService } from '../types';
import { startMmsCentre } from './mmsCentre';
import type { MmsCentre } from './mmsCentre';
import { startSmsCentre } from './smsCentre';
import type { SmsCentre } from './smsCentre';
import type { MobileMessage, SubmittedText } from './types';

const SHOWN_MESSAGE_COUNT = 200;

const partySchema = z.string().min(1).max(20);
const textRequestSchema = z.object({
  from: partySchema,
  to: partySchema,
  text: z.string().min(1).max(10_000),
});
const mmsRequestSchema = z.object({
  from: partySchema,
  to: z.array(partySchema).min(1),
  text: z.string().default(''),
  files: z
    .array(z.object({ contentType: z.string(), base64: z.base64() }))
    .default([]),
});

export interface TextCarrier extends OutsideService {
  sms: SmsCentre;
  mms: MmsCentre;
  submittedTexts: SubmittedText[];
  messages: MobileMessage[];
}

export async function startTextCarrier({
  allocatePort,
}: OutsideContext): Promise<TextCarrier> {
  const submittedTexts: SubmittedText[] = [];
  const messages: MobileMessage[] = [];
  const storedFiles: MmsFile[] = [];

  function recordSms(
    isFromServer: boolean,
    { from, to, text }: z.infer<typeof textRequestSchema>,
  ): void {
    messages.push({
      isFromServer,
      protocol: 'SMS',
      from,
      to,
      members: [to],
      text,
      files: [],
    });
  }

  function recordMms(
    isFromServer: boolean,
    {
      from,
      to: members,
      text = '',
      files = [],
    }: Parameters<MmsCentre['deliverMms']>[0],
    to: string,
  ): void {
    const fileLinks = files.map(file => ({
      contentType: file.contentType,
      url: `/outside/mobile/files/${storedFiles.push(file) - 1}`,
    }));
    messages.push({
      isFromServer,
      protocol: 'MMS',
      from,
      to,
      members,
      text,
      files: fileLinks,
    });
  }

  const smsPort = await allocatePort();
  const mmsPorts = {
    port: await allocatePort(),
    serverPort: await allocatePort(),
  };
  const sms = await startSmsCentre(smsPort, text => {
    submittedTexts.push(text);
    recordSms(true, text);
  });
  const mms = await startMmsCentre(mmsPorts, (message, recipient) =>
    recordMms(true, message, recipient),
  );

  function registerRoutes(app: FastifyInstance): void {
    app.get('/texts', () => submittedTexts);
    app.post('/texts', async request => {
      const message = textRequestSchema.parse(request.body);
      await sms.deliverText(message);
      recordSms(false, message);
      return {};
    });
    app.post('/mms', { bodyLimit: MAX_MM4_MESSAGE_BYTES }, async request => {
      const body = mmsRequestSchema.parse(request.body);
      const files = body.files.map(({ contentType, base64 }) => ({
        contentType,
        bytes: Buffer.from(base64, 'base64'),
      }));
      for (const recipient of body.to) {
        await mms.deliverMms({ ...body, files }, recipient);
      }
      recordMms(false, { ...body, files }, body.to[0]);
      return {};
    });
    app.get('/mobile', () => messages.slice(-SHOWN_MESSAGE_COUNT));
    app.get<{ Params: { index: string } }>(
      '/mobile/files/:index',
      (request, reply) => {
        const file = storedFiles[Number(request.params.index)];
        return file
          ? reply.type(file.contentType).send(file.bytes)
          : reply.callNotFound();
      },
    );
  }

  return {
    sms,
    mms,
    submittedTexts,
    messages,
    settings: { ...sms.settings, ...mms.settings },
    registerRoutes,
    async close() {
      await Promise.all([sms.close(), mms.close()]);
    },
  };
}
