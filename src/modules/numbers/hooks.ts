import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { Country } from '../../../common/dialling';
import { getErrorCode } from '../../../common/errors';
import { useModules } from '../../hooks';
import type { NumberOffer } from './types';

const NUMBER_OFFERS_KEY = 'numberOffers';

export function useNumberOffers(
  country: Country,
  prefix: string,
): UseQueryResult<NumberOffer[]> {
  const { numbers } = useModules();
  return useQuery({
    queryKey: [NUMBER_OFFERS_KEY, country, prefix],
    queryFn: () => numbers.searchNumbers(country, prefix),
    // Each search is a new random sample, so a background refetch would move rows mid-tap.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The variable is the E.164 number. The caller displays the error. */
export function useAssignNumber(
  personaId: string,
): UseMutationResult<void, Error, string> {
  const { numbers } = useModules();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: e164 => numbers.assignNumber(personaId, e164),
    meta: { suppressErrorToast: true },
    onError: async error => {
      if (getErrorCode(error) === 'NUMBER_TAKEN') {
        await queryClient.invalidateQueries({ queryKey: [NUMBER_OFFERS_KEY] });
      }
    },
  });
}
