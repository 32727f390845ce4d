import moment from 'moment';
import type { Message } from '../../../modules/messages/types';

export type TimelineItem =
  | { type: 'date'; key: string; timestamp: number }
  | { type: 'message'; key: string; message: Message };

/** Puts a date before the first message of each local day. `messages` is oldest first. */
export function buildTimeline(messages: Message[]): TimelineItem[] {
  return messages.flatMap((message, index): TimelineItem[] => {
    const item: TimelineItem = { type: 'message', key: message.id, message };
    const continuesDay =
      index > 0 &&
      moment(message.sentAt).isSame(messages[index - 1].sentAt, 'day');
    return continuesDay
      ? [item]
      : [
          {
            type: 'date',
            key: `date:${message.id}`,
            timestamp: message.sentAt,
          },
          item,
        ];
  });
}
