import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import axios from 'axios';

const POLL_INTERVAL_MS = 1000;

export const outsideApi = axios.create({ baseURL: '/outside' });

/** Polls `GET /outside{path}`. */
export function useOutsideQuery<Data>(path: string): UseQueryResult<Data> {
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await outsideApi.get<Data>(path)).data,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}
