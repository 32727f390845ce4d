import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { mailAddressSchema } from '../../../../common/wire/mailContent';
import type { MailActivity, MailFields } from '../../../outside/mail/types';
import { outsideApi } from '../outsideApi';

const HEADER_FIELDS = [
  { name: 'from', label: 'From', placeholder: 'Any address' },
  { name: 'to', label: 'To', placeholder: 'A persona’s address' },
  { name: 'subject', label: 'Subject', placeholder: '' },
] as const;

type MailPath = '/mail' | '/mail/newsletter';

interface Props {
  draft: MailFields;
  onChange(draft: MailFields): void;
}

async function postMail(
  path: MailPath,
  draft: MailFields,
): Promise<MailActivity> {
  if (!mailAddressSchema.safeParse(draft.to).success) {
    throw new Error('Enter the persona’s email address in To.');
  }
  if (!mailAddressSchema.safeParse(draft.from).success) {
    throw new Error('Enter an email address in From.');
  }
  return (await outsideApi.post<MailActivity>(path, draft)).data;
}

export function MailComposer({ draft, onChange }: Props): ReactElement {
  const queryClient = useQueryClient();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (path: MailPath) => postMail(path, draft),
    onSuccess({ kind }, path) {
      if (path === '/mail' && kind === 'sent') {
        onChange({ ...draft, subject: '', text: '' });
      }
      return queryClient.invalidateQueries({ queryKey: ['/mail/activity'] });
    },
  });

  return (
    <form
      className="stack"
      onSubmit={event => {
        event.preventDefault();
        mutate('/mail');
      }}
    >
      <div className="mailbox-draft">
        {HEADER_FIELDS.map(({ name, label, placeholder }) => (
          <label key={name}>
            <span className="muted">{label}</span>
            <input
              onChange={({ target }) =>
                onChange({ ...draft, [name]: target.value })
              }
              placeholder={placeholder}
              value={draft[name]}
            />
          </label>
        ))}
        <textarea
          aria-label="Mail text"
          onChange={({ target }) => onChange({ ...draft, text: target.value })}
          placeholder="Write a mail"
          rows={3}
          value={draft.text}
        />
      </div>
      {error && <p role="alert">{error.message}</p>}
      <div className="mailbox-actions">
        <button
          className="button"
          disabled={isPending}
          onClick={() => mutate('/mail/newsletter')}
          type="button"
        >
          Send a newsletter
        </button>
        <button className="button primary" disabled={isPending}>
          Send mail
        </button>
      </div>
    </form>
  );
}
