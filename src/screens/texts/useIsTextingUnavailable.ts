import { useServerInfo } from '../../modules/account/hooks';
import type { Conversation } from '../../modules/messages/types';

/** Whether `conversation` is open but needs a carrier that the server lacks. */
export function useIsTextingUnavailable({
  closedReason,
  transport,
}: Conversation): boolean {
  const hasNoCarrier = useServerInfo().data?.features.outsideTexts === false;
  return hasNoCarrier && transport === 'plain' && !closedReason;
}
