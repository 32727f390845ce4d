import { useState } from 'react';
import type { Mail } from '../../../modules/mail/types';

export interface MailSelection {
  mails: Mail[];
  toggleMail(mailId: string): void;
  clearSelection(): void;
}

/** Only mail in `listedMails` counts as selected, so an action never touches mail that is out of view. */
export function useMailSelection(listedMails: Mail[]): MailSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const mails = listedMails.filter(mail => selectedIds.has(mail.id));
  return {
    mails,
    toggleMail(mailId) {
      const ids = new Set(mails.map(mail => mail.id));
      if (!ids.delete(mailId)) {
        ids.add(mailId);
      }
      setSelectedIds(ids);
    },
    clearSelection: () => setSelectedIds(new Set()),
  };
}
