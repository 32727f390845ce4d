import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { localPartSchema } from '../../../common/addresses';
import { useDebouncedValue, useModules } from '../../hooks';
import type { AddressInput } from './types';

const AVAILABILITY_DEBOUNCE_MS = 350;

/** `unknown` when the local part is invalid or the server could not be reached. */
export type AddressAvailability = 'available' | 'checking' | 'taken' | 'unknown';

export function useAddressAvailability(typedLocalPart: string): AddressAvailability {
  const { addresses } = useModules();
  const localPart = localPartSchema.safeParse(typedLocalPart).data;
  const debouncedLocalPart = useDebouncedValue(localPart, AVAILABILITY_DEBOUNCE_MS);
  const query = useQuery({
    queryKey: ['addressAvailability', debouncedLocalPart],
    queryFn: debouncedLocalPart
      ? () => addresses.checkAvailability(debouncedLocalPart)
      : skipToken,
    gcTime: 0,
  });
  if (!localPart) {
    return 'unknown';
  }
  if (localPart !== debouncedLocalPart || query.isPending) {
    return 'checking';
  }
  if (query.isError) {
    return 'unknown';
  }
  return query.data ? 'available' : 'taken';
}

export function useSuggestLocalPart(): () => string {
  return useModules().addresses.suggestLocalPart;
}

export function useAssignAddress(): UseMutationResult<
  void,
  Error,
  AddressInput & { personaId: string }
> {
  const { addresses } = useModules();
  return useMutation({
    mutationFn: ({ personaId, ...input }) => addresses.assignAddress(personaId, input),
  });
}

/** The variable is the expiry time, or null for a permanent address. */
export function useSetAddressExpiry(personaId: string): UseMutationResult<void, Error, number | null> {
  const { addresses } = useModules();
  return useMutation({
    mutationFn: expiresAt => addresses.setAddressExpiry(personaId, expiresAt),
  });
}

export function useDeleteAddress(personaId: string): UseMutationResult<void, Error, void> {
  const { addresses } = useModules();
  return useMutation({ mutationFn: () => addresses.deleteAddress(personaId) });
}
