import type { ReactElement } from 'react';
import type { MailActivity } from '../../../outside/mail/types';

const KIND_LABELS: Record<MailActivity['kind'], string> = {
  sent: 'Delivered',
  bounced: 'Bounced',
  received: 'Received',
  unsubscribed: 'Unsubscribed',
};

interface Props {
  activities: MailActivity[];
  onReply(activity: MailActivity): void;
}

function ActivityRow({
  activity,
  onReply,
}: Pick<Props, 'onReply'> & { activity: MailActivity }): ReactElement {
  const { kind, from, to, subject, text, attachmentNames = [] } = activity;
  const isOutgoing = kind === 'sent' || kind === 'bounced';
  return (
    <li data-kind={kind}>
      <div className="mailbox-party">
        <small className="muted">{isOutgoing ? `To ${to}` : from}</small>
        <small className="mailbox-status">{KIND_LABELS[kind]}</small>
      </div>
      <p className="mailbox-subject">{subject || 'No subject'}</p>
      {text && <p className="mailbox-text muted">{text}</p>}
      {attachmentNames.length > 0 && (
        <small>Attached: {attachmentNames.join(', ')}</small>
      )}
      {kind === 'received' && (
        <button className="button" onClick={() => onReply(activity)}>
          Reply
        </button>
      )}
    </li>
  );
}

export function ActivityList({ activities, onReply }: Props): ReactElement {
  const rows = activities.map((activity, index) => (
    <ActivityRow activity={activity} key={index} onReply={onReply} />
  ));
  return (
    <div
      aria-label="Outside mailbox"
      className="mailbox-list"
      role="log"
      tabIndex={0}
    >
      {rows.length === 0 ? (
        <p className="muted">
          Mail any outside address from a persona, or write to a persona’s
          address here.
        </p>
      ) : (
        <ol>{rows.reverse()}</ol>
      )}
    </div>
  );
}
