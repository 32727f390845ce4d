import { useState } from 'react';
import type { ReactElement } from 'react';
import { OUTSIDE_ADDRESS } from '../../../outside/mail/types';
import type { MailActivity, MailFields } from '../../../outside/mail/types';
import { useOutsideQuery } from '../outsideApi';
import { ActivityList } from './ActivityList';
import { MailComposer } from './MailComposer';
import './mail.css';

const EMPTY_DRAFT: MailFields = {
  from: OUTSIDE_ADDRESS,
  to: '',
  subject: '',
  text: '',
};

const buildReply = ({ from, to, subject }: MailActivity): MailFields => ({
  from: to.split(', ')[0],
  to: from,
  subject: subject.replace(/^(re: *)?/i, 'Re: '),
  text: '',
});

export function MailSection(): ReactElement {
  const { data: activities = [] } =
    useOutsideQuery<MailActivity[]>('/mail/activity');
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  return (
    <div className="stack">
      <ActivityList
        activities={activities}
        onReply={activity => setDraft(buildReply(activity))}
      />
      <MailComposer draft={draft} onChange={setDraft} />
      <small className="muted">
        Mail to unknown@outside.test fails. Mail from bank@forged.test arrives
        marked as forged.
      </small>
    </div>
  );
}
