import { z } from 'zod';
import { MAX_GROUP_MEMBERS, MAX_MESSAGE_LENGTH } from '../../../common/limits';
import { e164Schema, idSchema } from '../../../common/wire/primitives';
import { attachmentDescriptorSchema } from '../media/descriptor';
import {
  groupStateSchema,
  timerSchema,
  titleSchema,
} from './groups/groupState';

export const MAX_RECEIPTS_PER_BATCH = 500;
export const REACTION_EMOJI = ['❤️', '👍', '👎', '😂', '😮', '😢'];

const textSchema = z.string().max(MAX_MESSAGE_LENGTH);
const counterSchema = z.int().min(0);
const peerSchema = z.object({ lineId: idSchema, e164: e164Schema });
const referenceSchema = z.object({ authorId: idSchema, contentId: idSchema });

export const locationSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

const sharedNoticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('created') }),
  z.object({
    type: z.literal('added'),
    peers: z.array(peerSchema).max(MAX_GROUP_MEMBERS),
  }),
  z.object({ type: z.literal('removed'), peer: peerSchema }),
  z.object({ type: z.literal('left') }),
  z.object({ type: z.literal('renamed'), title: titleSchema }),
  z.object({ type: z.literal('timer'), timerMs: timerSchema }),
]);

export const messageContentSchema = z.object({
  type: z.literal('message'),
  /** Reserved from the server before the first send, and kept on every resend. */
  sequence: counterSchema,
  revision: counterSchema,
  text: textSchema,
  attachment: attachmentDescriptorSchema.optional(),
  location: locationSchema.optional(),
  notice: sharedNoticeSchema.optional(),
  quote: referenceSchema.optional(),
  timerMs: timerSchema.optional(),
  groupId: idSchema.optional(),
  /** Sent with each notice of a group. */
  groupState: groupStateSchema.optional(),
});

/** Brings a member up to date after concurrent changes. It shows nothing. */
export const groupSyncContentSchema = z.object({
  type: z.literal('groupSync'),
  groupId: idSchema,
  groupState: groupStateSchema,
});

// An edit or a deletion names no author: it can only reach its sender's own message.
export const editContentSchema = z.object({
  type: z.literal('edit'),
  contentId: idSchema,
  revision: counterSchema,
  text: textSchema,
  timerMs: timerSchema,
});

export const deleteContentSchema = z.object({
  type: z.literal('delete'),
  contentId: idSchema,
});

export const reactionContentSchema = z.object({
  type: z.literal('reaction'),
  target: referenceSchema,
  revision: counterSchema,
  emoji: z.enum(REACTION_EMOJI).nullable(),
});

export const receiptContentSchema = z.object({
  type: z.literal('receipt'),
  contentIds: z.array(idSchema).min(1).max(MAX_RECEIPTS_PER_BATCH),
});

export type SharedNotice = z.infer<typeof sharedNoticeSchema>;
export type MessageContent = z.infer<typeof messageContentSchema>;
export type GroupSyncContent = z.infer<typeof groupSyncContentSchema>;
export type ReceiptContent = z.infer<typeof receiptContentSchema>;
export type UpdateContent = z.infer<
  | typeof editContentSchema
  | typeof deleteContentSchema
  | typeof reactionContentSchema
>;
