import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useModules } from '../../../hooks';
import { MAIL_TOPIC } from '../types';
import type {
  Mail,
  MailListName,
  MailPage,
  MailStorage,
  MoveTarget,
} from '../types';

/** By persona id. */
export function useUnreadMailCounts(
  listName: MailListName = 'inbox',
): UseQueryResult<Record<string, number>> {
  const { mail } = useModules();
  return useQuery({
    queryKey: [MAIL_TOPIC, 'unreadCounts', listName],
    queryFn: () => mail.getUnreadCounts(listName),
  });
}

export function useMailStorage(): UseQueryResult<MailStorage> {
  const { mail } = useModules();
  return useQuery({
    queryKey: [MAIL_TOPIC, 'storage'],
    queryFn: () => mail.getCachedStorageUsage(),
  });
}

const flattenPages = ({ pages }: InfiniteData<MailPage>): Mail[] =>
  pages.flatMap(page => page.mails);

/** The list's mail, or every folder's matches when `query` is not empty. */
export function useMails(
  personaId: string,
  listName: MailListName,
  query: string,
): UseInfiniteQueryResult<Mail[]> {
  const { mail } = useModules();
  return useInfiniteQuery({
    queryKey: [MAIL_TOPIC, 'pages', personaId, listName, query],
    queryFn: ({ pageParam }) =>
      query
        ? mail.searchMails(personaId, query, pageParam)
        : mail.listMails(personaId, listName, pageParam),
    initialPageParam: null as MailPage['nextCursor'],
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    // Reopening reads one page, however far the last visit scrolled.
    gcTime: 0,
  });
}

export function useSyncMail({
  suppressErrorToast = false,
} = {}): UseMutationResult<void, Error, void> {
  const { mail } = useModules();
  return useMutation({
    mutationFn: () => mail.syncMail(),
    meta: { suppressErrorToast },
  });
}

export function useMoveMails(): UseMutationResult<
  void,
  Error,
  { mailIds: string[]; target: MoveTarget }
> {
  const { mail } = useModules();
  return useMutation({
    mutationFn: ({ mailIds, target }) => mail.moveMails(mailIds, target),
  });
}

export function useSetMailsRead(): UseMutationResult<
  void,
  Error,
  { mailIds: string[]; isRead: boolean }
> {
  const { mail } = useModules();
  return useMutation({
    mutationFn: ({ mailIds, isRead }) => mail.setRead(mailIds, isRead),
  });
}

export function useDeleteMails(): UseMutationResult<void, Error, string[]> {
  const { mail } = useModules();
  return useMutation({ mutationFn: mailIds => mail.deleteMails(mailIds) });
}

export function useEmptyFolder(
  personaId: string,
): UseMutationResult<void, Error, 'trash' | 'blocked'> {
  const { mail } = useModules();
  return useMutation({
    mutationFn: folder => mail.emptyFolder(personaId, folder),
  });
}
