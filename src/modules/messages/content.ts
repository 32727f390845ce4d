import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../../../common/limits';
import { idSchema } from '../../../common/wire/primitives';
import type { Message } from './types';

export const MAX_RECEIPTS_PER_BATCH = 500;

export const messageContentSchema = z.object({
  type: z.literal('message'),
  kind: z.literal('text'),
  text: z.string().min(1).max(MAX_MESSAGE_LENGTH),
});

export const receiptContentSchema = z.object({
  type: z.literal('receipt'),
  contentIds: z.array(idSchema).min(1).max(MAX_RECEIPTS_PER_BATCH),
});

export type MessageContent = z.infer<typeof messageContentSchema>;
export type ReceiptContent = z.infer<typeof receiptContentSchema>;

/** The plaintext of an outgoing message, for its first send and for a resend. */
export function buildMessageContent(message: Message): MessageContent {
  return { type: 'message', kind: 'text', text: message.text };
}
