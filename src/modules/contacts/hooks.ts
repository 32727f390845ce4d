import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { z } from 'zod';
import type { ScreeningSwitches } from '../../../common/screening';
import { useModules } from '../../hooks';
import { createFieldSchema } from '../../utils/createFieldSchema';
import type { PersonaNumber } from '../personas/types';
import {
  formatParty,
  parseContactName,
  parseMailAddress,
  parseNumber,
} from './parsing';
import { indexContacts, searchContacts } from './search';
import { CONTACTS_TOPIC } from './types';
import type { BlockedParty, Contact, ContactInput } from './types';

export function useContacts(
  personaId: string,
  query = '',
): UseQueryResult<Contact[]> {
  const { contacts } = useModules();
  return useQuery({
    queryKey: [CONTACTS_TOPIC, 'list', personaId],
    queryFn: () => contacts.listContacts(personaId),
    select: useCallback(
      (list: Contact[]) => searchContacts(list, query),
      [query],
    ),
  });
}

/** `party` is an E.164 number or a mail address. All callers share one index. */
export function useContactLookup(
  personaId: string,
): (party: string) => Contact | undefined {
  const { contacts } = useModules();
  const { data: contactsByParty } = useQuery({
    queryKey: [CONTACTS_TOPIC, 'index', personaId],
    queryFn: async () => indexContacts(await contacts.listContacts(personaId)),
    staleTime: Infinity,
  });
  return useCallback(
    party => contactsByParty?.get(party.toLowerCase()),
    [contactsByParty],
  );
}

/** Gives a party's contact name, or else its formatted number. */
export function useDisplayNames(personaId: string): (party: string) => string {
  const findContact = useContactLookup(personaId);
  return useCallback(
    party => findContact(party)?.name ?? formatParty(party),
    [findContact],
  );
}

export function useContactSchema(
  ownNumber: PersonaNumber | null,
): z.ZodType<ContactInput, ContactInput> {
  return useMemo(
    () =>
      z
        .object({
          name: createFieldSchema(parseContactName),
          number: createFieldSchema(
            input => input.trim() && parseNumber(input, ownNumber),
          ),
          email: createFieldSchema(
            input => input.trim() && parseMailAddress(input),
          ),
        })
        .refine(({ number, email }) => number.trim() || email.trim()),
    [ownNumber],
  );
}

/** Adds a contact unless `contactId` is given. */
export function useSaveContact(
  personaId: string,
  contactId?: string,
): UseMutationResult<Contact, Error, ContactInput> {
  const { contacts } = useModules();
  return useMutation({
    mutationFn: input =>
      contactId
        ? contacts.updateContact(contactId, input)
        : contacts.addContact(personaId, input),
  });
}

/** Deletion can unmount the caller, so a callback passed to `mutate` might not run; `onDeleted` does. */
export function useDeleteContact(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { contacts } = useModules();
  return useMutation({
    mutationFn: contactId => contacts.deleteContact(contactId),
    onSuccess: onDeleted,
  });
}

export function useBlockedParties(
  personaId: string,
): UseQueryResult<BlockedParty[]> {
  const { contacts } = useModules();
  return useQuery({
    queryKey: [CONTACTS_TOPIC, 'blocked', personaId],
    queryFn: () => contacts.listBlockedParties(personaId),
  });
}

/** Whether `party` itself is listed; a block on its mail domain does not count. */
export function useIsBlocked(personaId: string, party: string): boolean {
  const { data: entries = [] } = useBlockedParties(personaId);
  return entries.some(({ value, contact }) =>
    [value.toLowerCase(), contact?.e164, contact?.email].includes(
      party.toLowerCase(),
    ),
  );
}

export function useBlockParty(
  personaId: string,
  meta?: { suppressErrorToast: boolean },
): UseMutationResult<void, Error, { party: string; lineId?: string | null }> {
  const { contacts } = useModules();
  return useMutation({
    mutationFn: ({ party, lineId }) =>
      contacts.blockParty(personaId, party, lineId),
    meta,
  });
}

export function useUnblockParty(
  personaId: string,
): UseMutationResult<void, Error, string> {
  const { contacts } = useModules();
  return useMutation({
    mutationFn: party => contacts.unblockParty(personaId, party),
  });
}

export function useScreeningSwitches(
  personaId: string,
): UseQueryResult<ScreeningSwitches> {
  const { contacts } = useModules();
  return useQuery({
    queryKey: [CONTACTS_TOPIC, 'switches', personaId],
    queryFn: () => contacts.getSwitches(personaId),
  });
}

export function useSetScreeningSwitches(
  personaId: string,
): UseMutationResult<void, Error, Partial<ScreeningSwitches>> {
  const { contacts } = useModules();
  return useMutation({
    mutationFn: switches => contacts.setSwitches(personaId, switches),
  });
}
