import type { MobileMessage } from '../../../outside/texts/types';

export interface ThreadKey {
  /** The outside number or sender name. */
  mobile: string;
  /** The persona's number. */
  persona: string;
  /** The rest of a group. */
  others: string[];
}

export function getThreadKey({
  isFromServer,
  from,
  to,
  members,
}: MobileMessage): ThreadKey {
  return {
    mobile: isFromServer ? to : from,
    persona: isFromServer ? from : to,
    others: members.filter(member => member !== to).sort(),
  };
}

export const getThreadId = ({ mobile, persona, others }: ThreadKey): string =>
  [mobile, persona, ...others].join();

/** Most recently active first. */
export function listThreadKeys(messages: MobileMessage[]): ThreadKey[] {
  const keys = messages.map(getThreadKey).reverse();
  return [...new Map(keys.map(key => [getThreadId(key), key])).values()];
}
