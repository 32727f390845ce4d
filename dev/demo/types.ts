import { z } from 'zod';

/** The other Selvary users that a demo account writes to. */
export const PEER_NAMES = ['buyer', 'date', 'captain', 'mechanic'] as const;
export const PICTURE_NAMES = ['bicycle', 'coffee', 'sofa', 'summit'] as const;

export type PeerName = (typeof PEER_NAMES)[number];
export type PictureName = (typeof PICTURE_NAMES)[number];
export type PeerNumbers = Record<PeerName, string>;

const contentSchema = z.object({
  text: z.string().optional(),
  picture: z.enum(PICTURE_NAMES).optional(),
  gifId: z.string().optional(),
  location: z
    .object({ latitude: z.number(), longitude: z.number() })
    .optional(),
});

/** `to` holds every other member of the conversation. */
const peerConversationSchema = z.object({
  peer: z.enum(PEER_NAMES),
  to: z.array(z.string()).min(1),
});

export const peerMessageSchema = peerConversationSchema.extend({
  content: contentSchema,
});

export const peerReactionSchema = peerConversationSchema.extend({
  contentId: z.string(),
  emoji: z.string(),
});

export type DemoContent = z.infer<typeof contentSchema>;
export type PeerMessage = z.infer<typeof peerMessageSchema>;
export type PeerReaction = z.infer<typeof peerReactionSchema>;
