import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../../../common/clock';
import { useClient, useDevice, useModules } from '../../hooks';
import { CALLS_TOPIC } from './types';
import type {
  CallController,
  CallEntry,
  CallPageRequest,
  CallWarning,
  LiveCall,
  RedialOptions,
} from './types';

export { isAwaitingAnswer } from './stateMachine';

const HISTORY_PAGE_SIZE = 50;

export interface DialRequest {
  personaId: string;
  input: string;
}

export function useLiveCall(): LiveCall | null {
  const { calls } = useModules();
  return useSyncExternalStore(calls.onCallChange, calls.getCall);
}

export function useCallController(): CallController {
  return useModules().calls;
}

/** The server's time, read twice a second so that a timer never skips one. */
export function useTickingTime(): number {
  const { clock } = useClient();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS / 2);
    return () => clearInterval(timer);
  }, [clock]);
  return now;
}

export function usePlaceCall(
  onError: (error: Error, request: DialRequest) => void,
): UseMutationResult<void, Error, DialRequest> {
  const { calls } = useModules();
  return useMutation({
    mutationFn: ({ personaId, input }) => calls.placeCall(personaId, input),
    onError,
    meta: { suppressErrorToast: true },
  });
}

const flattenPages = ({ pages }: InfiniteData<CallEntry[]>): CallEntry[] =>
  pages.flat();

export function useCallHistory(
  personaId: string,
): UseInfiniteQueryResult<CallEntry[]> {
  const { calls } = useModules();
  return useInfiniteQuery({
    queryKey: [CALLS_TOPIC, 'pages', personaId],
    queryFn: ({ pageParam: cursor }) =>
      calls.listCalls(personaId, { cursor, size: HISTORY_PAGE_SIZE }),
    initialPageParam: null as CallPageRequest['cursor'],
    getNextPageParam: page =>
      page.length === HISTORY_PAGE_SIZE ? page[page.length - 1] : null,
    select: flattenPages,
    // Reopening reads one page, however far the last visit scrolled.
    gcTime: 0,
  });
}

export function useUnseenCallCounts(): UseQueryResult<Record<string, number>> {
  const { calls } = useModules();
  return useQuery({
    queryKey: [CALLS_TOPIC, 'unseenCounts'],
    queryFn: () => calls.countUnseenCalls(),
  });
}

export function useMarkCallsSeen(): UseMutationResult<void, Error, string> {
  const { calls } = useModules();
  return useMutation({
    mutationFn: personaId => calls.markCallsSeen(personaId),
  });
}

export function useDeleteCall(): UseMutationResult<void, Error, string> {
  const { calls } = useModules();
  return useMutation({ mutationFn: id => calls.deleteCall(id) });
}

export function useFindRedialOptions(): UseMutationResult<
  RedialOptions,
  Error,
  string
> {
  const { calls } = useModules();
  return useMutation({ mutationFn: number => calls.getRedialOptions(number) });
}

export function useShowsInRecents(personaId: string): UseQueryResult<boolean> {
  const { calls } = useModules();
  return useQuery({
    queryKey: [CALLS_TOPIC, 'showsInRecents', personaId],
    queryFn: () => calls.getShowsInRecents(personaId),
  });
}

export function useSetShowsInRecents(
  personaId: string,
): UseMutationResult<void, Error, boolean> {
  const { calls } = useModules();
  return useMutation({
    mutationFn: value => calls.setShowsInRecents(personaId, value),
  });
}

export function useCallWarning(warning: CallWarning): {
  isDue: boolean;
  acknowledge(): void;
} {
  const { calls } = useModules();
  const { data: isDue = false } = useQuery({
    queryKey: [CALLS_TOPIC, 'isWarningDue', warning],
    queryFn: () => calls.isWarningDue(warning),
  });
  const { mutate, isIdle } = useMutation({
    mutationFn: () => calls.acknowledgeWarning(warning),
  });
  return { isDue: isDue && isIdle, acknowledge: () => mutate() };
}

/** Checks again when the user comes back from the system's settings. */
function useAccessQuery(
  name: string,
  checkAccess: () => Promise<boolean>,
  enabled = true,
): UseQueryResult<boolean> {
  const { appState } = useDevice();
  const query = useQuery({ queryKey: [name], queryFn: checkAccess, enabled });
  const { refetch } = query;
  useEffect(() => appState.onChange(() => refetch()), [appState, refetch]);
  return query;
}

export function useSystemCallAccess(): {
  isMissing: boolean;
  requestAccess(): void;
} {
  const { systemCalls } = useDevice();
  const access = useAccessQuery('systemCallAccess', systemCalls.hasAccess);
  const { mutate } = useMutation({
    mutationFn: () => systemCalls.requestAccess(),
    onSettled: () => access.refetch(),
  });
  return { isMissing: access.data === false, requestAccess: () => mutate() };
}

/** Access is checked each time `isEnabled` becomes true. */
export function useAddressBook(isEnabled: boolean): {
  isAvailable: boolean;
  saveContact(contact: { e164: string; name: string }): void;
} {
  const { addressBook, permissions } = useDevice();
  const access = useAccessQuery(
    'addressBookAccess',
    async () => (await permissions.check('contacts')) !== 'denied',
    isEnabled,
  );
  const { mutate } = useMutation({
    async mutationFn(contact: { e164: string; name: string }) {
      if ((await permissions.request('contacts')) === 'granted') {
        await addressBook.openNewContact(contact);
      }
    },
    onSettled: () => access.refetch(),
  });
  return { isAvailable: access.data ?? false, saveContact: mutate };
}
