import type { Conversation, Message } from '../../../modules/messages/types';

interface MessagePermissions {
  /** Reply or react, which a carrier cannot carry. */
  canRespond: boolean;
  canEdit: boolean;
  canDeleteForEveryone: boolean;
}

export function getMessagePermissions(
  { transport, closedReason }: Conversation,
  { kind, isOutgoing, deletedAt }: Message,
): MessagePermissions {
  const hasContent = deletedAt === null && kind !== 'gap';
  const isOwnContent = hasContent && isOutgoing;
  return {
    canRespond: hasContent && !closedReason && transport === 'encrypted',
    canEdit: isOwnContent && !closedReason,
    canDeleteForEveryone:
      isOwnContent &&
      transport === 'encrypted' &&
      closedReason !== 'ownNumberChanged',
  };
}
