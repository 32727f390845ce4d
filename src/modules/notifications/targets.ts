import { listMailParties } from '../../../common/screening';
import type { ScreenedParty } from '../../../common/screening';
import { listTextSenderParties } from '../../../common/texting';
import type { NotificationTarget } from './types';

/** A target has one notification, for its newest item, and this is its id. */
export function getTargetKey(target: NotificationTarget): string {
  return `${target.kind}:${target.kind === 'message' ? target.conversationId : target.personaId}`;
}

export function listSenderParties(
  kind: NotificationTarget['kind'],
  sender: string,
): ScreenedParty[] {
  return kind === 'mail'
    ? listMailParties(sender)
    : listTextSenderParties(sender);
}
