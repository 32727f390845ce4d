import { formatNumber } from '../../../common/dialling';
import type { Conversation } from '../../modules/messages/types';

export function getConversationTitle({ title, members }: Conversation): string {
  return title ?? members.map(({ party }) => formatNumber(party)).join(', ');
}
