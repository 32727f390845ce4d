import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useModules } from '../../../hooks';
import type { Coordinates } from '../types';

/** Asks for permission and reads the position once, on mount. Nothing is kept afterwards. */
export function usePosition(): UseQueryResult<Coordinates> {
  const { media } = useModules();
  return useQuery({
    queryKey: ['position'],
    queryFn: () => media.getPosition(),
    staleTime: Infinity,
    gcTime: 0,
  });
}
