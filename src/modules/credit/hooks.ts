import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useModules } from '../../hooks';
import { formatMoney } from '../../utils';
import { CREDIT_TOPIC } from './types';
import type {
  ChargeKind,
  HistoryItem,
  PackCatalogue,
  PurchaseOutcome,
  Quote,
  NamedRate,
  Usage,
} from './types';

export function useUsage(): UseQueryResult<Usage> {
  const { credit } = useModules();
  return useQuery({
    queryKey: [CREDIT_TOPIC, 'usage'],
    queryFn: () => credit.getUsage(),
  });
}

/** Formats cents in the server's currency. */
export function useFormatMoney(): (cents: number) => string {
  const currency = useUsage().data?.currency;
  return cents => formatMoney(cents, currency);
}

export function useQuote(
  kind: ChargeKind,
  e164: string,
): UseQueryResult<Quote | null> {
  const { credit } = useModules();
  return useQuery({
    queryKey: [CREDIT_TOPIC, 'quote', kind, e164],
    queryFn: () => credit.getQuote(kind, e164),
  });
}

export function useRates(): UseQueryResult<NamedRate[]> {
  const { credit } = useModules();
  return useQuery({
    queryKey: [CREDIT_TOPIC, 'rates'],
    queryFn: () => credit.listRates(),
  });
}

export function useCreditHistory(): UseQueryResult<HistoryItem[]> {
  const { credit } = useModules();
  return useQuery({
    queryKey: [CREDIT_TOPIC, 'history'],
    queryFn: () => credit.fetchHistory(),
  });
}

export function useHasPendingTopUp(): boolean {
  const { credit } = useModules();
  const { data = false } = useQuery({
    queryKey: [CREDIT_TOPIC, 'hasPendingTopUp'],
    queryFn: () => credit.hasPendingTopUp(),
  });
  return data;
}

/** Fetches again when `isConnected` changes, so that an offline error clears by itself. */
export function usePacks(isConnected: boolean): UseQueryResult<PackCatalogue> {
  const { credit } = useModules();
  return useQuery({
    queryKey: ['creditPacks', isConnected],
    queryFn: () => credit.listPacks(),
  });
}

/** The variable is the pack id. The caller displays the error. */
export function useBuyPack(): UseMutationResult<
  PurchaseOutcome,
  Error,
  string
> {
  const { credit } = useModules();
  return useMutation({
    mutationFn: packId => credit.buyPack(packId),
    meta: { suppressErrorToast: true },
  });
}
