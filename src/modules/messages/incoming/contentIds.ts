import { getConversation } from '../repositories/conversations';
import { findMessage, updateMessage } from '../repositories/messages';
import type { MessageIdentity } from '../repositories/messages';
import type { Message } from '../types';
import type { Arrival } from './dispatcher';

export function getIdentity({
  line,
  peer,
  contentId,
}: Arrival): MessageIdentity {
  return { personaId: line.personaId, authorId: peer.lineId, contentId };
}

/**
 * Returns the message that this line already has under `arrival.contentId`.
 * One that a former line received gives the id up: a sender who saw it dropped
 * as a duplicate would learn that both numbers belong to one persona.
 */
export async function claimContentId(
  arrival: Arrival,
): Promise<Message | null> {
  const { transaction, line } = arrival;
  const message = await findMessage(transaction, getIdentity(arrival));
  if (!message) {
    return null;
  }
  const { id, conversationId, authorId, contentId } = message;
  const { ownLineId } = await getConversation(transaction, conversationId);
  if (ownLineId === line.id) {
    return message;
  }
  await updateMessage(transaction, id, { contentId: id });
  await transaction
    .updateTable('messages')
    .set({ quotedContentId: id })
    .where('conversationId', '=', conversationId)
    .where('quotedAuthorId', '=', authorId)
    .where('quotedContentId', '=', contentId)
    .execute();
  return null;
}
