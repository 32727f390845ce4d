import moment from 'moment';
import type { TimelineMessage } from '../../../modules/messages/types';

export type TimelineItem =
  | { type: 'date'; key: string; timestamp: number }
  | {
      type: 'message';
      key: string;
      message: TimelineMessage;
      startsRun: boolean;
    };

/** Puts a date before the first message of each local day, and marks where an author's run starts. `messages` is oldest first. */
export function buildTimeline(messages: TimelineMessage[]): TimelineItem[] {
  return messages.flatMap((message, index): TimelineItem[] => {
    const previous: TimelineMessage | undefined = messages[index - 1];
    const continuesDay =
      previous !== undefined &&
      moment(message.sentAt).isSame(previous.sentAt, 'day');
    const startsRun =
      !continuesDay ||
      previous.kind === 'notice' ||
      previous.authorId !== message.authorId;
    const item: TimelineItem = {
      type: 'message',
      key: message.id,
      message,
      startsRun,
    };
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
