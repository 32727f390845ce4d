import moment from 'moment';
import { formatNumber } from '../../../../common/dialling';
import type {
  Conversation,
  TimelineMessage,
} from '../../../modules/messages/types';
import { describeMessage, formatPreview, formatTitle } from '../formatting';
import type { FormatContext } from '../formatting';

const formatInstant = (timestamp: number): string =>
  moment(timestamp).format('YYYY-MM-DD HH:mm:ss Z');

/** Only the export's own headings start a line, so no text can pass for another message. */
const indentText = (text: string): string =>
  text
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .map(line => `    ${line}`)
    .join('\n');

function formatParty(party: string, { getName }: FormatContext): string {
  const [name, number] = [getName(party), formatNumber(party)];
  return name === number ? number : `${number} (${name})`;
}

function formatEntry(message: TimelineMessage, context: FormatContext): string {
  const { t } = context;
  const {
    editedAt,
    isIncomplete,
    isOutgoing,
    location,
    quote,
    reactions,
    sender,
    sentAt,
    status,
  } = message;
  const heading = [
    formatInstant(sentAt),
    formatParty(sender, context),
    isOutgoing && t(`status.${status}`),
    editedAt !== null && `${t('bubble.edited')} ${formatInstant(editedAt)}`,
    isIncomplete && t('bubble.incomplete'),
  ];
  const body = [
    quote && `> ${formatPreview(quote, context)}`,
    describeMessage(message, context),
    location && `${location.latitude}, ${location.longitude}`,
    ...reactions.map(
      reaction => `${reaction.emoji} ${formatParty(reaction.sender, context)}`,
    ),
  ];
  return `${heading.filter(Boolean).join(' · ')}\n${indentText(body.filter(Boolean).join('\n'))}`;
}

/** `messages` is oldest first. */
export function formatTranscript(
  conversation: Conversation,
  messages: TimelineMessage[],
  context: FormatContext,
  exportedAt: number,
): string {
  const { t } = context;
  const header = [
    t('export.heading', { time: formatInstant(exportedAt) }),
    indentText(formatTitle(conversation, context)),
    t('export.members'),
    ...conversation.members.map(({ party }) =>
      indentText(formatParty(party, context)),
    ),
    t('export.attachments'),
  ];
  return `${[header.join('\n'), ...messages.map(message => formatEntry(message, context))].join('\n\n')}\n`;
}
