import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { localPartSchema } from '../../../common/addresses';
import { getErrorCode } from '../../../common/errors';
import { useDebouncedValue, useModules } from '../../hooks';
import type { AddressInput } from './types';

const AVAILABILITY_KEY = 'addressAvailability';
const AVAILABILITY_DEBOUNCE_MS = 350;

/** `unknown` when the local part is invalid or the server could not be reached. */
export type AddressAvailability =
  'available' | 'checking' | 'taken' | 'unknown';

export function useAddressAvailability(
  typedLocalPart: string,
): AddressAvailability {
  const { addresses } = useModules();
  const localPart = localPartSchema.safeParse(typedLocalPart).data;
  const debouncedLocalPart = useDebouncedValue(
    localPart,
    AVAILABILITY_DEBOUNCE_MS,
  );
  const query = useQuery({
    queryKey: [AVAILABILITY_KEY, debouncedLocalPart],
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
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ personaId, ...input }) =>
      addresses.assignAddress(personaId, input),
    onError: async error => {
      if (getErrorCode(error) === 'ADDRESS_TAKEN') {
        await queryClient.invalidateQueries({ queryKey: [AVAILABILITY_KEY] });
      }
    },
  });
}

/** The variable is the expiry time, or null for a permanent address. */
export function useSetAddressExpiry(
  personaId: string,
): UseMutationResult<void, Error, number | null> {
  const { addresses } = useModules();
  return useMutation({
    mutationFn: expiresAt => addresses.setAddressExpiry(personaId, expiresAt),
    // Serialises rapid changes, so that the last one is the one stored.
    scope: { id: `addressExpiry:${personaId}` },
  });
}

/** Deletion unmounts the caller, so a callback passed to `mutate` would not run; `onDeleted` does. */
export function useDeleteAddress(
  personaId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { addresses } = useModules();
  return useMutation({
    mutationFn: () => addresses.deleteAddress(personaId),
    onSuccess: onDeleted,
  });
}
