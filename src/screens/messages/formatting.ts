import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../common/clock';
import type {
  Conversation,
  Message,
  MessageNotice,
} from '../../modules/messages/types';

/** What the formatters need; see `useFormatContext`. */
export interface FormatContext {
  t: TFunction<'messages'>;
  getName(party: string): string;
}

type MessageSummary = Pick<Message, 'kind' | 'text' | 'sender' | 'isOutgoing'> &
  Partial<Pick<Message, 'notice' | 'deletedAt'>>;

const TIMER_UNITS = [
  ['weeks', 7 * DAY_MS],
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
] as const;

export function formatTimer(
  timerMs: number | null,
  t: FormatContext['t'],
): string {
  if (timerMs === null) {
    return t('timer.off');
  }
  const [unit, unitMs] =
    TIMER_UNITS.find(([, durationMs]) => timerMs % durationMs === 0) ??
    (['seconds', SECOND_MS] as const);
  return t(`timer.${unit}`, { count: Math.round(timerMs / unitMs) });
}

export function formatTitle(
  { title, members }: Conversation,
  { t, getName }: FormatContext,
): string {
  return (
    title ??
    (members.map(({ party }) => getName(party)).join(', ') ||
      t('conversation.emptyGroup'))
  );
}

export function formatSender(
  { isOutgoing, sender }: MessageSummary,
  { t, getName }: FormatContext,
): string {
  return isOutgoing ? t('you') : getName(sender);
}

function formatNotice(
  notice: MessageNotice,
  { isOutgoing, sender }: MessageSummary,
  { t, getName }: FormatContext,
): string {
  const scope = isOutgoing ? 'ownNotice' : 'notice';
  const name = getName(sender);
  switch (notice.type) {
    case 'keyChanged':
      return t('notice.keyChanged', { name });
    case 'added':
      return t(`${scope}.added`, {
        name,
        members: notice.peers.map(peer => getName(peer.e164)).join(', '),
      });
    case 'removed':
      return t(`${scope}.removed`, {
        name,
        members: getName(notice.peer.e164),
      });
    case 'renamed':
      return notice.title
        ? t(`${scope}.renamed`, { name, title: notice.title })
        : t(`${scope}.unnamed`, { name });
    case 'timer':
      return notice.timerMs
        ? t(`${scope}.timer`, {
            name,
            duration: formatTimer(notice.timerMs, t),
          })
        : t(`${scope}.timerOff`, { name });
    default:
      return t(`${scope}.${notice.type}`, { name });
  }
}

/** A message in words: its text, after its kind if it has an attachment. */
export function describeMessage(
  message: MessageSummary,
  context: FormatContext,
): string {
  const { kind, text, notice, deletedAt } = message;
  const { t } = context;
  if (notice) {
    return formatNotice(notice, message, context);
  }
  if (deletedAt || kind === 'gap') {
    return t(deletedAt ? 'bubble.deleted' : 'bubble.gap');
  }
  if (kind === 'text' || kind === 'notice') {
    return text;
  }
  return [t(`kind.${kind}`), text].filter(Boolean).join(' · ');
}

export const formatPreview = (
  message: MessageSummary,
  context: FormatContext,
): string => describeMessage(message, context).replace(/\s+/g, ' ');
