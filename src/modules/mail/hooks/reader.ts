import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useDevice, useModules } from '../../../hooks';
import { MAIL_TOPIC } from '../types';
import type { Mail, MailAttachment, MailContent } from '../types';

export type AttachmentAction = 'openFile' | 'saveFile' | 'shareFile';

export function useMail(mailId: string): UseQueryResult<Mail | null> {
  const { mail } = useModules();
  return useQuery({
    queryKey: [MAIL_TOPIC, 'summary', mailId],
    queryFn: () => mail.findMail(mailId),
    gcTime: 0,
  });
}

/** A body never changes, so its key is outside the change feed's topics. */
export function useMailContent(
  { id, body }: Mail,
  loadsImages: boolean,
): UseQueryResult<MailContent> {
  const { mail } = useModules();
  return useQuery({
    queryKey: ['mailContent', id, loadsImages],
    queryFn: () => mail.loadContent(id, { loadsImages }),
    enabled: body !== null,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Downloads the attachment if necessary. Resolves with true if it was saved. */
export function useAttachmentAction(
  mailId: string,
  attachment: MailAttachment,
): UseMutationResult<boolean | void, Error, AttachmentAction> {
  const { mail, media } = useModules();
  return useMutation({
    mutationFn: async action =>
      media[action](await mail.loadAttachment(mailId, attachment)),
  });
}

export function useRetryMail(
  mailId: string,
): UseMutationResult<void, Error, void> {
  const { mail } = useModules();
  return useMutation({ mutationFn: () => mail.retryMail(mailId) });
}

export function useUnsubscribe(
  mailId: string,
): UseMutationResult<void, Error, void> {
  const { mail } = useModules();
  return useMutation({ mutationFn: () => mail.unsubscribe(mailId) });
}

export function useOpenUrl(): UseMutationResult<void, Error, string> {
  const { urlOpener } = useDevice();
  return useMutation({ mutationFn: url => urlOpener.openUrl(url) });
}
